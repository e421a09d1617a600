import * as z from 'zod'
import { USER_STATUSES } from '../choices'
import { messages } from '../lang/messages'
import { LIMITS, SIGN_IN } from '../limits'
import { idSchema, line, timeSchema } from './common'

export const emailSchema = z.string().trim().toLowerCase().max(254).regex(z.regexes.email, messages('badEmail'))

/** A string, since a code can start with 0. Spaces and dashes from a paste are dropped. */
export const codeSchema = z.string().max(40).overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN.codeLength}}$`), 'Enter the six digits from the email.')

export const displayNameSchema = line(1, LIMITS.displayName)

/** Users as they see themselves. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Null until they give one, in their first enquiry or listing. */
  displayName: z.string().nullable(),
  createdAt: timeSchema,
  status: z.enum(USER_STATUSES),
  suspensionReason: z.string().optional(),
  moderator: z.boolean(),
  pushMessages: z.boolean(),
  emailMessages: z.boolean(),
})
export type User = z.output<typeof userSchema>

/** All that one user may know of another. */
export const personSchema = z.object({ id: idSchema, displayName: z.string() })
export type Person = z.output<typeof personSchema>

/** A cookie session gets no tokens, so that no script can read them. */
export const signedInSchema = z.object({ accessToken: z.string().optional(), refreshToken: z.string().optional(), user: userSchema })
export type SignedIn = z.output<typeof signedInSchema>
