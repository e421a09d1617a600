import Block from '@mui/icons-material/Block'
import Button from '@mui/material/Button'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import { common } from '@latchkey/client/lang/common'
import { Notice } from '@latchkey/web-ui/Notice'

export const SuspendedNotice = (): ReactElement => (
  <Notice heading="h1" icon={<Block />} title={common('suspendedTitle')} hint={common('suspendedHint')}>
    <Button component={Link} to="/account" variant="contained">{common('account')}</Button>
  </Notice>
)
