import { emailKeyOf } from '@/database/secret'
import { inTransaction } from '@/database/transaction'
import { OperatorError } from '@/errors'
import { moderationWords } from '@/lang/moderation'
import { User } from '@/models/User'
import type { OpenUser } from '@/services/accounts/caller'
import { accountFor } from '@/services/accounts/signIn'
import { recordDeed } from './auditLog'

/** @returns false if nothing had to change. */
const setModerator = (email: string, moderator: boolean): Promise<boolean> => inTransaction(async () => {
  const user = await User.findOneAndUpdate({ email, moderator: !moderator }, { moderator }).lean<OpenUser>()
  if (user) {
    await recordDeed({ action: moderator ? 'addModerator' : 'removeModerator', subject: { key: emailKeyOf(email), user } })
  }
  return user !== null
})

/** Makes the account if there is none. */
export const addModerator = async (email: string): Promise<void> => {
  if ((await accountFor(email)).status !== 'active') {
    throw new OperatorError(moderationWords('suspendedModerator'))
  }
  await setModerator(email, true)
}

export const removeModerator = async (email: string): Promise<void> => {
  if (!await setModerator(email, false)) {
    throw new OperatorError(moderationWords('notModerator'))
  }
}
