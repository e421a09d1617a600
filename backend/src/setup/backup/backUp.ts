import { createWriteStream, existsSync } from 'node:fs'
import { rename, rm } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import { constants, createGzip } from 'node:zlib'
import mongoose, { mongo } from 'mongoose'
import { database } from '@/database/connection'
import { OperatorError } from '@/errors'
import { toLines, type Entry } from './archive'
import { dataCollections } from './restoreMark'

/** Every record as it stood at one moment, however the server writes meanwhile. */
const snapshot = async function* (onRecord: () => void): AsyncGenerator<Entry> {
  const session = mongoose.connection.getClient().startSession({ snapshot: true })
  try {
    for (const collection of await dataCollections()) {
      for await (const bson of collection.find<Uint8Array>({}, { session, raw: true })) {
        onRecord()
        yield { collection: collection.collectionName, bson }
      }
    }
  } finally {
    await session.endSession()
  }
}

const explain = (file: string, error: NodeJS.ErrnoException): Error => {
  if (error instanceof mongo.MongoServerError && error.codeName === 'SnapshotTooOld') {
    return new OperatorError('The backup took longer than MongoDB keeps a snapshot. Raise its minSnapshotHistoryWindowInSeconds (300 by default).')
  }
  return error.syscall ? new OperatorError(`Cannot write ${file} (${error.code}).`) : error
}

/** Writes the whole database to a new file, and gives the number of records. */
export const backUp = async (file: string, onProgress: (records: number) => void): Promise<number> => {
  if (existsSync(file)) {
    throw new OperatorError(`${file} exists already. Choose another name.`)
  }
  const migrations = await database().collection('migrations').distinct('migrationName')
  const part = `${file}.part`
  let records = 0
  try {
    await pipeline(
      toLines(migrations, snapshot(() => onProgress(++records))),
      createGzip({ level: constants.Z_BEST_SPEED }),
      createWriteStream(part, { mode: 0o600, flush: true }),
    )
    await rename(part, file)
  } catch (error) {
    await rm(part, { force: true })
    throw explain(file, error as Error)
  }
  return records
}
