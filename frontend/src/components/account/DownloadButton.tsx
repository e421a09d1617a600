import FileDownloadOutlined from '@mui/icons-material/FileDownloadOutlined'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { saveInBrowser } from '@latchkey/client/account/saveInBrowser'
import { useDownload } from '@latchkey/client/account/useDownload'
import { accountWords } from '@latchkey/client/account/words'

export const DownloadButton = (): ReactElement => {
  const { busy, error, start } = useDownload(saveInBrowser)
  return (
    <>
      <Typography color="textSecondary">{accountWords('downloadHint')}</Typography>
      <Button variant="outlined" startIcon={<FileDownloadOutlined />} loading={busy} loadingPosition="start" onClick={start} sx={{ justifySelf: 'start' }}>{accountWords('download')}</Button>
      {error && <Typography role="alert" color="error">{error}</Typography>}
    </>
  )
}
