import SearchOff from '@mui/icons-material/SearchOff'
import Button from '@mui/material/Button'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import { common } from '@latchkey/client/lang/common'
import { useTitle } from '@latchkey/web-ui/hooks/useTitle'
import { Notice } from '@latchkey/web-ui/Notice'
import { shellWords } from '@/lang/shell'

const NotFoundPage = (): ReactElement => {
  useTitle(shellWords('notFound'))
  return (
    <Notice heading="h1" icon={<SearchOff />} title={shellWords('notFound')} hint={shellWords('notFoundHint')}>
      <Button component={Link} to="/" variant="contained">{common('searchHomes')}</Button>
    </Notice>
  )
}

export default NotFoundPage
