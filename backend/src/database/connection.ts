import mongoose, { mongo } from 'mongoose'
import { OperatorError } from '@/errors'

// Every query inside a transaction joins it, with no session to pass down.
mongoose.set('transactionAsyncLocalStorage', true)
mongoose.set('strictQuery', 'throw')
// Indexes are built once, at start-up, where a failure can stop the server.
mongoose.set('autoIndex', false)
mongoose.set('autoCreate', false)
mongoose.set('bufferCommands', false)

/** Short, so that callers get a quick 503 while the database is away. */
const SERVER_WAIT_MS = 2_000

/** The driver's own handle, for what Mongoose does not cover. */
export const database = (): mongo.Db => mongoose.connection.db as mongo.Db

export const connectDatabase = async (uri: string): Promise<void> => {
  const namesDatabase = /^[^/]+\/\/[^/]+\/[^?]/.test(uri)
  try {
    await mongoose.connect(uri, {
      dbName: namesDatabase ? undefined : 'latchkey',
      serverSelectionTimeoutMS: SERVER_WAIT_MS,
      writeConcern: { w: 'majority' },
    })
  } catch (error) {
    throw new OperatorError(`Cannot use the database (${(error as Error).message}). Check LATCHKEY_DB_URI, and that MongoDB is running.`)
  }
  const hello = await database().admin().command({ hello: 1 })
  if (!hello.setName && hello.msg !== 'isdbgrid') {
    await mongoose.disconnect()
    throw new OperatorError('LATCHKEY_DB_URI names a standalone MongoDB. Transactions need a replica set (one member is enough) or a sharded cluster.')
  }
}

export const disconnectDatabase = (): Promise<void> => mongoose.disconnect()
