import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { SaveFile } from '@latchkey/client/account/useDownload'
import { onAccountChange } from '@latchkey/client/session/session'

const downloads = (): Directory => new Directory(Paths.cache, 'downloads')

const clearDownloads = (): void => {
  const folder = downloads()
  if (folder.exists) {
    folder.delete()
  }
}

// Another app may read a shared file long after the sheet has gone, so our copy stays until its owner leaves the device.
onAccountChange(clearDownloads)

/** Offers the file through the share sheet, from which it can be saved to Files or sent on. */
export const saveFile: SaveFile = async (name, json) => {
  clearDownloads()
  const file = new File(downloads(), name)
  file.create({ intermediates: true })
  file.write(json)
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
}
