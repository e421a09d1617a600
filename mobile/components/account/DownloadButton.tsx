import type { ReactElement } from 'react'
import { useDownload } from '@latchkey/client/account/useDownload'
import { accountWords } from '@latchkey/client/account/words'
import { Button } from '@/components/Button'
import { ErrorText } from '@/components/ErrorText'
import { saveFile } from '@/platform/saveFile'
import { Hint } from './Panel'

export const DownloadButton = (): ReactElement => {
  const { busy, error, start } = useDownload(saveFile)
  return (
    <>
      <Hint>{accountWords('downloadHint')}</Hint>
      <Button mode="outlined" icon="tray-arrow-down" loading={busy} onPress={start}>{accountWords('download')}</Button>
      {error && <ErrorText>{error}</ErrorText>}
    </>
  )
}
