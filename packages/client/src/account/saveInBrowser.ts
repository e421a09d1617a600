import type { SaveFile } from './useDownload'

/** Safari reads the file some time after the click. */
const KEEP_MS = 60_000

export const saveInBrowser: SaveFile = async (name, json) => {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS)
}
