import { database } from '@/database/connection'
import { OperatorError } from '@/errors'

/** The field whose hash spreads each collection that grows. It leads every unique index of its collection. */
export const SHARD_KEYS: Record<string, string> = {
  'listings': '_id',
  'photos.files': '_id',
  'photos.chunks': 'files_id',
  'shortlistItems': 'userId',
  'conversations': 'listingId',
  'messages': 'conversationId',
}

/** Spreads the large collections over a cluster's shards. It is safe to repeat. */
export const shardCollections = async (): Promise<void> => {
  const admin = database().admin()
  if ((await admin.command({ hello: 1 })).msg !== 'isdbgrid') {
    throw new OperatorError('This database is not a sharded cluster. Point LATCHKEY_DB_URI at a mongos.')
  }
  for (const [name, field] of Object.entries(SHARD_KEYS)) {
    const key = { [field]: 'hashed' } as const
    await database().collection(name).createIndex(key)
    await admin.command({ shardCollection: `${database().databaseName}.${name}`, key })
  }
}
