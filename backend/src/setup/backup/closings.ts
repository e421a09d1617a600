// A backup holds accounts that have closed since. The database that it replaces knows which, from the blank record that each leaves.
import type { Types } from 'mongoose'
import { database } from '@/database/connection'
import { User } from '@/models/User'
import { inBatches } from '@/services/closing/batches'
import { closeAgain } from '@/services/closing/closeAccount'
import { MARK } from './restoreMark'

const copyClosedUsers = async (from: string, into: string): Promise<void> => {
  await database().collection(from).aggregate([{ $match: { status: 'closed' } }, { $merge: { into, whenMatched: 'keepExisting' } }]).toArray()
}

/** Sets the closed accounts aside with the restore's mark, where they outlast a restore that is cut short. */
export const rememberClosings = (): Promise<void> => copyClosedUsers(User.collection.name, MARK)

/** Closes those of them that the backup has open, and gives their number. */
export const honourClosings = async (): Promise<number> => {
  // Those that the backup lacks are put back too, or restoring a newer one next would revive them.
  await copyClosedUsers(MARK, User.collection.name)
  const remembered = database().collection<{ _id: Types.ObjectId }>(MARK)
  let count = 0
  for await (const batch of inBatches({ cursor: (options) => remembered.find({ status: 'closed' }, options) })) {
    for (const id of await User.distinct('_id', { _id: { $in: batch.map(({ _id }) => _id) }, status: { $ne: 'closed' } })) {
      await closeAgain(id)
      count++
    }
  }
  return count
}
