import type { mongo } from 'mongoose'
import { database } from '@/database/connection'
import { OperatorError } from '@/errors'

/** The collection that exists only while a restore is unfinished. It is neither backed up nor emptied. */
export const MARK = 'restoring'

/** Every collection that holds the product's data. */
export const dataCollections = async (): Promise<mongo.Collection[]> =>
  (await database().collections()).filter(({ collectionName }) => collectionName !== MARK && !collectionName.startsWith('system.'))

/** Marks the database while `work` runs. If that is cut short the mark stays, and no server starts on half the data. */
export const whileRestoring = async <Result>(work: () => Promise<Result>): Promise<Result> => {
  await database().collection(MARK).insertOne({ since: new Date() })
  const result = await work()
  await database().dropCollection(MARK)
  return result
}

export const requireWholeRestore = async (): Promise<void> => {
  if (await database().collection(MARK).findOne()) {
    throw new OperatorError('A restore into this database did not finish. Run "latchkey restore FILE --overwrite" again.')
  }
}
