import Link from '@mui/material/Link'
import type { ReactElement } from 'react'
import { Link as RouterLink } from 'react-router'
import { messages } from '@latchkey/contract/lang/messages'
import type { Party } from '@latchkey/contract/schemas/moderation'
import { nameOf } from '@/lang/format'
import { words } from '@/lang/words'
import { Pill } from './Pill'

/** Its padding makes it a thumb-sized target without spreading the lines apart. */
export const PageLink = ({ to, children }: { to: string, children: string }): ReactElement => (
  <Link component={RouterLink} to={to} sx={{ py: 1.75, my: -1.75, mr: 1 }}>{children}</Link>
)

/** Someone's name, leading to their page. With no party, they have left and nothing of them remains. */
export const PartyLink = ({ party }: { party: Party | null }): ReactElement => party
  ? <span><PageLink to={`/accounts/${party.ref}`}>{nameOf(party)}</PageLink>{party.suspended && <Pill tone="error">{words('suspended')}</Pill>}</span>
  : <span>{messages('formerUser')}</span>
