import { mongo } from 'mongoose'
import { database } from '@/database/connection'
import { OperatorError } from '@/errors'
import { prepareData } from '@/setup/database/openDatabase'
import { readArchive } from './archive'
import { honourClosings, rememberClosings } from './closings'
import { dataCollections, whileRestoring } from './restoreMark'

const BATCH_BYTES = 4 * 1024 * 1024

/** A running server always waits on change streams, which MongoDB lists among its operations. */
const requireNoServer = async (): Promise<void> => {
  const streams = database().client.db('admin').aggregate([{ $currentOp: {} }, { $match: { op: 'getmore', ns: `${database().databaseName}.$cmd.aggregate` } }])
  if ((await streams.toArray()).length > 0) {
    throw new OperatorError('A server is running on this database. Stop every node, then restore.')
  }
}

const requireEmpty = async (): Promise<void> => {
  for (const collection of await dataCollections()) {
    if (await collection.findOne({}, { projection: { _id: 1 } })) {
      throw new OperatorError('This database holds data, which a restore would replace. Add --overwrite if that is what you want.')
    }
  }
}

const load = async (file: string, onRecord: () => void): Promise<void> => {
  let batch = { collection: '', records: [] as mongo.Document[], bytes: 0 }
  const flush = async (): Promise<void> => {
    if (batch.records.length > 0) {
      await database().collection(batch.collection).insertMany(batch.records)
    }
  }
  for await (const { collection, bson } of readArchive(file)) {
    if (collection !== batch.collection || batch.bytes > BATCH_BYTES) {
      await flush()
      batch = { collection, records: [], bytes: 0 }
    }
    // Values are left as BSON has them, so that each number keeps its type.
    batch.records.push(mongo.BSON.deserialize(bson, { promoteValues: false }))
    batch.bytes += bson.length
    onRecord()
  }
  await flush()
}

export interface Restored { records: number, closedAgain: number }

/** Replaces the database with a backup, but keeps closed accounts closed. Nothing changes until the whole file has been checked. */
export const restore = async (file: string, overwrite: boolean, onProgress: (done: number, total: number) => void): Promise<Restored> => {
  await requireNoServer()
  if (!overwrite) {
    await requireEmpty()
  }
  let total = 0
  for (const entries = readArchive(file); !(await entries.next()).done;) {
    onProgress(0, ++total)
  }

  let done = 0
  return whileRestoring(async () => {
    await rememberClosings()
    // Emptied and not dropped, so that a cluster keeps its sharding.
    for (const collection of await dataCollections()) {
      await collection.deleteMany()
    }
    await load(file, () => onProgress(++done, total))
    await prepareData()
    return { records: total, closedAgain: await honourClosings() }
  })
}
