import type { mongo } from 'mongoose'
import { MongoDBStorage, Umzug, type RunnableMigration } from 'umzug'
import { database } from '@/database/connection'
import { OperatorError } from '@/errors'

/**
 * The schema's versions, oldest first. The last name applied is the data's version.
 * Nodes that start together may each run a step, so every step must be safe to repeat.
 */
export const MIGRATIONS: RunnableMigration<mongo.Db>[] = [
  { name: '001-first-release', up: ({ context }) => context.collection('migrations').createIndex({ migrationName: 1 }) },
]

/** Data from a later release is refused, since this one could damage it. */
export const requireKnownVersions = (names: string[], migrations: RunnableMigration<mongo.Db>[] = MIGRATIONS): void => {
  const unknown = names.find((name) => !migrations.some((migration) => migration.name === name))
  if (unknown) {
    throw new OperatorError(`This data was written by a newer release (schema ${unknown}). Upgrade before using it.`)
  }
}

export const migrate = async (migrations: RunnableMigration<mongo.Db>[] = MIGRATIONS): Promise<void> => {
  const storage = new MongoDBStorage({ collection: database().collection('migrations') })
  requireKnownVersions(await storage.executed(), migrations)
  await new Umzug({ migrations, storage, context: database(), logger: undefined }).up()
}
