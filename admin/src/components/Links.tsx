import Link from '@mui/material/Link'
import type { ReactElement } from 'react'
import { Link as RouterLink } from 'react-router'
import { messages } from '@latchkey/contract/lang/messages'
import type { Party } from '@latchkey/contract/schemas/moderation'
import { TOUCH_TARGET } from '@latchkey/web-ui/theme'
import { nameOf } from '@/lang/format'
import { words } from '@/lang/words'
import { Pill } from './Pill'

export const PageLink = ({ to, children }: { to: string, children: string }): ReactElement => (
  <Link component={RouterLink} to={to} sx={{ display: 'inline-flex', alignItems: 'center', minHeight: TOUCH_TARGET, mr: 1 }}>{children}</Link>
)

/** Someone's name, leading to their page. With no party, they have left and nothing of them remains. */
export const PartyLink = ({ party }: { party: Party | null }): ReactElement => party
  ? <span><PageLink to={`/accounts/${party.ref}`}>{nameOf(party)}</PageLink>{party.suspended && <Pill tone="error">{words('suspended')}</Pill>}</span>
  : <span>{messages('formerUser')}</span>
