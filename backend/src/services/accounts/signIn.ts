import { settings } from '@/config/settings'
import { emailKeyOf } from '@/database/secret'
import { inTransaction } from '@/database/transaction'
import { notFound } from '@/errors'
import { signInWords } from '@/lang/signIn'
import { Suspension } from '@/models/Suspension'
import { User, type StoredUser } from '@/models/User'
import { holdStanding } from '@/services/moderation/holdStanding'
import type { Caller } from './caller'
import { startSession } from './sessions'
import { redeemCode } from './signInCodes'

/** The account for an email, made if there is none. A suspension of that email carries over to a new account. */
export const accountFor = (email: string): Promise<StoredUser> => inTransaction(async () => {
  const emailKey = emailKeyOf(email)
  await holdStanding(emailKey)
  const suspension = await Suspension.findById(emailKey).lean()
  const standing = suspension ? { status: 'suspended', suspensionReason: suspension.reason } : { status: 'active' }
  return User.findOneAndUpdate({ email }, { $setOnInsert: { emailKey, ...standing } }, { upsert: true, returnDocument: 'after' }).lean().orFail()
})

interface Attempt { email: string, code: string, existingOnly?: boolean }

export const signIn = async ({ email, code, existingOnly }: Attempt, userAgent: string): Promise<Caller> => {
  // Looked up first: if the account closes while the code is being judged, this fails and does not start a new one.
  const existing = await User.findOne({ email }).lean()
  await redeemCode(email, code)
  const user = existing ?? (existingOnly ? undefined : await accountFor(email))
  if (!user || (user.demo && !settings.DEMO)) {
    throw notFound(signInWords('noAccount'), 'no_account')
  }
  return startSession(user._id, userAgent)
}
