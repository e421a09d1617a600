import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import { useEffect, useRef, type ReactElement } from 'react'
import { messageOf } from '@latchkey/client/api/ApiError'
import { loadMore, type Paging } from '@latchkey/client/cache/usePagedList'
import { common } from '@latchkey/client/lang/common'

/** Loads the next page as it nears the screen. Its button serves the keyboard, and retries after a failure. */
export const ListFoot = ({ list }: { list: Paging }): ReactElement | null => {
  const foot = useRef<HTMLDivElement>(null)
  useEffect(() => {
    const observer = new IntersectionObserver((entries) => entries.some((entry) => entry.isIntersecting) && loadMore(list), { rootMargin: '800px' })
    if (foot.current) {
      observer.observe(foot.current)
    }
    return () => observer.disconnect()
  }, [list])

  if (!list.hasNextPage) {
    return null
  }
  return (
    <Box ref={foot} sx={{ display: 'grid', justifyItems: 'center', gap: 1, py: 3 }}>
      {list.isFetchNextPageError && <Typography role="alert" color="error">{messageOf(list.error)}</Typography>}
      {list.isPaused
        ? <Typography color="textSecondary">{common('offlineHint')}</Typography>
        : <Button variant="outlined" loading={list.isFetching} onClick={() => list.fetchNextPage()}>{common(list.isFetchNextPageError ? 'retry' : 'loadMore')}</Button>}
    </Box>
  )
}
