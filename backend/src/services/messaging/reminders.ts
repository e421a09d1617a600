import type { Types } from 'mongoose'
import { SIDES, type Side } from '@latchkey/contract/schemas/messaging'
import { inTransaction } from '@/database/transaction'
import { Conversation } from '@/models/Conversation'
import { holdOpen } from '@/services/accounts/writeAs'
import { loadHome } from '@/services/listings/homes'
import { blocksBetween } from '@/services/safety/blocks'
import { mailUnread } from './emails'
import { seatAt } from './seats'

const due = (side: Side): object => ({ [`${side}.remindAt`]: { $lte: new Date() } })

/** Taking the reminder and queueing its email commit together, so it goes exactly once. */
const remind = (_id: Types.ObjectId, side: Side): Promise<void> => inTransaction(async () => {
  const conversation = await Conversation.findOneAndUpdate({ _id, ...due(side) }, { $unset: { [`${side}.remindAt`]: true } }).lean()
  if (!conversation) {
    return
  }
  const { userId, otherId, unread } = seatAt(conversation, side)
  const user = await holdOpen(userId)
  const home = await loadHome(conversation.listingId)
  if (user && home && !(await blocksBetween(userId, otherId)).byMe) {
    await mailUnread(user, conversation, home, unread)
  }
})

/** Emails everyone whose message has waited too long. */
export const sendReminders = async (): Promise<void> => {
  for (const side of SIDES) {
    for await (const { _id } of Conversation.find(due(side), { _id: 1 }).lean().cursor()) {
      await remind(_id, side)
    }
  }
}
