import type * as z from 'zod'
import { messages } from '@latchkey/contract/lang/messages'
import type { Person, userSchema } from '@latchkey/contract/schemas/users'
import type { StoredUser } from '@/models/User'
import type { OpenUser } from './caller'

/** Users as they see themselves. */
export const selfView = (user: OpenUser): z.input<typeof userSchema> => ({ ...user, id: String(user._id), displayName: user.displayName ?? null })

export type Named = Pick<StoredUser, '_id' | 'displayName' | 'maskedName' | 'status'>

/** The fields that `personView` and `publicName` need, as a projection. */
export const NAMED = { displayName: 1, maskedName: 1, status: 1 } as const

/** A user as others see them. Someone with no name yet goes by their part, never by their email. */
export const personView = (user: Named, part: 'landlord' | 'renter'): Person => ({
  id: String(user._id),
  displayName: user.status === 'closed'
    ? messages('formerUser')
    : user.displayName ?? messages(part === 'landlord' ? 'unnamedLandlord' : 'unnamedRenter'),
})
