import type { mongo } from 'mongoose'
import { database } from '@/database/connection'
import { OperatorError } from '@/errors'

const MARK = 'restoring'

/** Every collection that holds the product's data. */
export const dataCollections = async (): Promise<mongo.Collection[]> =>
  (await database().collections()).filter(({ collectionName }) => collectionName !== MARK && !collectionName.startsWith('system.'))

/** Marks the database while `work` runs. If that is cut short the mark stays, and no server starts on half the data. */
export const whileRestoring = async (work: () => Promise<void>): Promise<void> => {
  await database().collection(MARK).insertOne({ since: new Date() })
  await work()
  await database().dropCollection(MARK)
}

export const requireWholeRestore = async (): Promise<void> => {
  if (await database().collection(MARK).findOne()) {
    throw new OperatorError('A restore into this database did not finish. Run "latchkey restore FILE --overwrite" again.')
  }
}
