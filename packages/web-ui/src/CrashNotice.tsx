import ErrorOutlineOutlined from '@mui/icons-material/ErrorOutlineOutlined'
import Button from '@mui/material/Button'
import type { ReactElement } from 'react'
import { useOnline } from '@latchkey/client/device/online'
import { common } from '@latchkey/client/lang/common'
import { Notice } from './Notice'

/** A router's error element: for a page whose code did not load, or that threw. */
export const CrashNotice = (): ReactElement => (
  <Notice role="alert" heading="h1" icon={<ErrorOutlineOutlined />} title={common('failedTitle')} hint={common(useOnline() ? 'unexpected' : 'noConnection')}>
    <Button variant="contained" onClick={() => window.location.reload()}>{common('retry')}</Button>
  </Notice>
)
