import Close from '@mui/icons-material/Close'
import Box from '@mui/material/Box'
import IconButton from '@mui/material/IconButton'
import Typography from '@mui/material/Typography'
import { useEffect, useId, useRef, useState, type ReactElement } from 'react'
import type { PinGroup } from '@latchkey/client/map/groupPins'
import { usePinHomes } from '@latchkey/client/map/useResultsMap'
import { mapWords } from '@latchkey/client/map/words'
import type { SearchTerms } from '@latchkey/contract/rules/search'
import { ListFoot } from '@latchkey/web-ui/ListFoot'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { HomeGrid, HomeGridSkeleton } from '@/components/HomeGrid'

interface PinHomesProps {
  search: SearchTerms
  group: PinGroup
  onClose: () => void
  /** Beside the map, it scrolls within this. */
  height: string
}

/** The homes behind one pin. It takes the keyboard's focus, and gives it back to the pin when closed. */
export const PinHomes = ({ search, group, onClose, height }: PinHomesProps): ReactElement => {
  const homes = usePinHomes(search, group)
  const headingId = useId()
  const heading = useRef<HTMLHeadingElement>(null)
  const [pin] = useState(() => document.activeElement as HTMLElement | null)
  useEffect(() => heading.current?.focus(), [])
  const close = (): void => {
    pin?.focus()
    onClose()
  }
  return (
    <Box component="section" aria-labelledby={headingId} onKeyDown={({ key }) => key === 'Escape' && close()} sx={{ display: 'flex', flexDirection: 'column', height: { md: height } }}>
      <Box sx={{ display: 'flex', alignItems: 'center', justifyContent: 'space-between', mb: 0.5 }}>
        <Typography ref={heading} id={headingId} tabIndex={-1} variant="h3" component="h2" sx={{ outline: 0, scrollMarginBottom: '40vh' }}>{mapWords('homesHere', { count: group.count })}</Typography>
        <IconButton aria-label={mapWords('close')} onClick={close}><Close /></IconButton>
      </Box>
      <Box sx={{ overflowY: { md: 'auto' } }}>
        <Loadable query={homes} skeleton={<HomeGridSkeleton />}>
          {(cards) => cards.length > 0 ? <HomeGrid homes={cards} /> : <Typography color="textSecondary">{mapWords('gone')}</Typography>}
        </Loadable>
        <ListFoot list={homes} />
      </Box>
    </Box>
  )
}
