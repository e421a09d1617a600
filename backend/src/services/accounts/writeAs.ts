import type { Types } from 'mongoose'
import { inTransaction } from '@/database/transaction'
import { notSignedIn } from '@/errors'
import { User } from '@/models/User'
import type { OpenUser } from './caller'

/**
 * Inside a transaction, ties it to a user's account staying open: it and a closing cannot both commit.
 * @returns the user as they now stand, or null if they have gone.
 */
export const holdOpen = (userId: Types.ObjectId): Promise<OpenUser | null> =>
  User.findOneAndUpdate({ _id: userId, status: { $ne: 'closed' } }, { $inc: { writes: 1 } }).lean<OpenUser>()

/**
 * Every write on a user's behalf goes through here, so that none races past the closing of their account.
 * One user's writes also take turns, which is what keeps a count such as "ten alerts" true under parallel requests.
 */
export const writeAs = <Result>(userId: Types.ObjectId, work: (user: OpenUser) => Promise<Result>): Promise<Result> =>
  inTransaction(async () => {
    const user = await holdOpen(userId)
    if (!user) {
      throw notSignedIn('account_closed')
    }
    return work(user)
  })
