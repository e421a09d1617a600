import FlagOutlined from '@mui/icons-material/FlagOutlined'
import ShareOutlined from '@mui/icons-material/ShareOutlined'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import { lazy, Suspense, useState, type ReactElement } from 'react'
import { Link } from 'react-router'
import { copyAndTell, useShareLink } from '@latchkey/client/homes/copying'
import type { MainAction } from '@latchkey/client/homes/describeHome'
import { homeWords, shareWords } from '@latchkey/client/homes/words'
import { requireSignIn } from '@latchkey/client/session/signInGate'
import { conversationPath, homePath } from '@latchkey/contract/product'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { Heart } from '@/components/Heart'

const ReportSheet = lazy(async () => ({ default: (await import('@/components/ReportSheet')).ReportSheet }))

const pathOf = (action: MainAction, id: string): string => {
  if (action.kind === 'converse') {
    return conversationPath(action.conversationId)
  }
  return action.kind === 'edit' ? `/my-listings/${id}/edit` : `${homePath(id)}/enquire`
}

/** Only the link is shared, since a contact's title may hold the address. Closing the browser's own sheet is no failure. */
const share = (url: string): Promise<void> => 'share' in navigator && matchMedia('(pointer: coarse)').matches
  ? navigator.share({ url }).catch(() => undefined)
  : copyAndTell(() => navigator.clipboard.writeText(url), shareWords('copied'))

export const HomeActions = ({ home, action }: { home: Listing, action?: MainAction }): ReactElement => {
  const { id, view } = home
  const [reporting, setReporting] = useState(false)
  const link = useShareLink(id)
  const isOwn = action?.kind === 'edit'
  return (
    <div>
      <Box sx={{ display: 'flex', alignItems: 'center', gap: 1 }}>
        {action && <Button component={Link} to={pathOf(action, id)} variant="contained" size="large" sx={{ flex: 1, minHeight: 52, fontSize: '1.0625rem' }}>{action.label}</Button>}
        {!isOwn && (home.available || home.saved) && <Heart home={home} />}
      </Box>
      <Box sx={{ display: 'flex', flexWrap: 'wrap', justifyContent: 'space-between', mt: 0.5, mx: -1 }}>
        {home.status !== 'draft' && <Button startIcon={<ShareOutlined />} onClick={() => share(link)}>{homeWords('share')}</Button>}
        {isOwn
          ? <Button component={Link} to={view === 'owner' ? '?as=stranger' : homePath(id)}>{homeWords(view === 'owner' ? 'seeAsStranger' : 'seeAsOwner')}</Button>
          : <Button startIcon={<FlagOutlined />} onClick={() => requireSignIn(() => setReporting(true))}>{homeWords('report')}</Button>}
      </Box>
      {reporting && <Suspense><ReportSheet open target={{ targetType: 'listing', targetId: id }} onClose={() => setReporting(false)} /></Suspense>}
    </div>
  )
}
