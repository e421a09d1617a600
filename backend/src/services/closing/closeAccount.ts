import type { Types } from 'mongoose'
import type { ClosureCounts } from '@latchkey/contract/schemas/account'
import { emailKeyOf } from '@/database/secret'
import { sendDueMail } from '@/mail/delivery'
import { eraseFromOutbox } from '@/mail/outbox'
import { queueMail } from '@/mail/queue'
import { Closure, type StoredClosure } from '@/models/Closure'
import { Mail } from '@/models/Mail'
import type { StoredUser } from '@/models/User'
import { writeAs } from '@/services/accounts/writeAs'
import { confirmationLetter } from './confirmation'
import { erase } from './erasing'
import type { Leaver } from './rule'
import { RULES } from './rules'

export const countForClosing = async (user: StoredUser): Promise<ClosureCounts> => {
  const counters = RULES.flatMap((rule) => Object.entries(rule.counts ?? {}))
  return Object.fromEntries(await Promise.all(counters.map(async ([name, count]) => [name, await count(user._id)])))
}

/** Once this commits the account is closed to every reader on every node, and the erasing is owed. */
const endAccount = (userId: Types.ObjectId, confirm?: (leaver: Leaver) => Promise<Types.ObjectId>): Promise<StoredClosure> => writeAs(userId, async (user) => {
  const leaver = { user, emailKey: emailKeyOf(user.email) }
  for (const rule of RULES) {
    await rule.end?.(leaver)
  }
  return (await Closure.create({ _id: userId, emailKey: leaver.emailKey, confirmationId: await confirm?.(leaver) })).toObject()
})

const queueConfirmation = async ({ user, emailKey }: Leaver): Promise<Types.ObjectId> => {
  await queueMail([confirmationLetter(user.email)])
  return (await Mail.exists({ emailKey }).orFail())._id
}

/** Closes an account in one transaction whose cost does not depend on what it holds, then starts erasing without waiting for it. */
export const closeAccount = async (userId: Types.ObjectId): Promise<void> => {
  const closure = await endAccount(userId, queueConfirmation)
  // Files cannot join a transaction. The erasing does this again, so a failure here is not the caller's concern.
  await eraseFromOutbox(closure.emailKey, (mailId) => mailId === String(closure.confirmationId)).catch(() => undefined)
  sendDueMail()
  void erase(closure)
}

/** Closes and erases an account that a backup has brought back. Its owner has had their last email, so none is sent. */
export const closeAgain = async (userId: Types.ObjectId): Promise<void> => erase(await endAccount(userId))
