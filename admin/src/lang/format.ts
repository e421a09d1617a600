import { formatDate } from '@latchkey/contract/lang/format'
import type { Party } from '@latchkey/contract/schemas/moderation'
import { words } from './words'

const ENDING = 6

export const formatTime = (when: string): string => formatDate(when, 'd MMM yyyy, HH:mm')

/** Someone with no name goes by the end of their id, so that two of them can be told apart. */
export const nameOf = ({ ref, displayName, closed }: Party): string => displayName ?? words(closed ? 'formerUser' : 'unnamed', { ending: ref.slice(-ENDING) })
