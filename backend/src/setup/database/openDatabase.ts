import mongoose from 'mongoose'
import { settings } from '@/config/settings'
import { connectDatabase, disconnectDatabase } from '@/database/connection'
import { loadSecret } from '@/database/secret'
import { requireWholeRestore } from '@/setup/backup/restoreMark'
import { migrate } from '@/setup/migrations/migrate'
import { createTeardown, type Stop } from '@/setup/teardown'
import { joinPrivateDatabase } from './privateDatabase'

/** Brings the data up to this release, and builds the indexes of every model that has been loaded. */
export const prepareData = async (): Promise<void> => {
  await migrate()
  await Promise.all(Object.values(mongoose.models).map(async (model) => {
    await model.createCollection()
    await model.createIndexes()
  }))
  await loadSecret()
}

export const prepareDatabase = (): Promise<void> => requireWholeRestore().then(prepareData)

/** Connects to the named database or the private one, until the returned function is called. */
export const openDatabase = async (prepare: () => Promise<void> = prepareDatabase): Promise<Stop> => {
  const teardown = createTeardown()
  try {
    let uri = settings.DB_URI
    if (!uri) {
      const joined = await joinPrivateDatabase(settings.DATA_DIR)
      teardown.add(joined.leave)
      uri = joined.uri
    }
    await connectDatabase(uri)
    teardown.add(disconnectDatabase)
    await prepare()
    return teardown.run
  } catch (error) {
    await teardown.run()
    throw error
  }
}
