import Box from '@mui/material/Box'
import { lighten } from '@mui/material/styles'
import type { ReactElement } from 'react'
import type { ListingStatus, ReportStatus } from '@latchkey/contract/choices'
import { listingStatusLabel } from '@latchkey/contract/lang/labels'
import { reportStatusLabel } from '@latchkey/contract/lang/reportLabels'

type Tone = 'primary' | 'info' | 'success' | 'warning' | 'error'

const TINT = 0.9

export const Pill = ({ tone, children }: { tone: Tone, children: string }): ReactElement => (
  <Box component="span" sx={({ palette }) => ({ display: 'inline-block', px: 1.25, py: 0.25, borderRadius: 4, fontSize: '0.8125rem', fontWeight: 600, whiteSpace: 'nowrap', color: palette[tone].main, bgcolor: lighten(palette[tone].main, TINT) })}>
    {children}
  </Box>
)

const REPORT_TONES: Record<ReportStatus, Tone> = { open: 'warning', reviewing: 'info', actioned: 'success', dismissed: 'primary' }
const LISTING_TONES: Record<ListingStatus, Tone> = { draft: 'primary', live: 'success', let: 'info', withdrawn: 'primary', hidden: 'error' }

export const ReportPill = ({ status }: { status: ReportStatus }): ReactElement => <Pill tone={REPORT_TONES[status]}>{reportStatusLabel(status)}</Pill>

export const ListingPill = ({ status }: { status: ListingStatus }): ReactElement => <Pill tone={LISTING_TONES[status]}>{listingStatusLabel(status)}</Pill>
