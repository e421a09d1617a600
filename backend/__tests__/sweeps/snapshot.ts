import { mongo } from 'mongoose'

/** The profiler knows the sweep's own queries by this name. */
export const SWEEP_APP = 'sweep'

const { EJSON } = mongo.BSON

/** Remembers the whole database, so that every request starts from the same world, whatever the last one did to it. */
export const takeSnapshot = async (uri) => {
  const client = new mongo.MongoClient(uri, { appName: SWEEP_APP, writeConcern: { w: 1 } })
  const db = client.db()
  const names = (await db.listCollections().toArray()).map(({ name }) => name).filter((name) => !name.startsWith('system.'))
  const readAll = async () => {
    const [first, ...others] = names
    const tagged = (name) => [{ $project: { _id: 0, collection: { $literal: name }, record: '$$ROOT' } }]
    const rows = await db.collection(first).aggregate([...tagged(first), ...others.map((coll) => ({ $unionWith: { coll, pipeline: tagged(coll) } }))], { batchSize: 10_000 }).toArray()
    return new Map(rows.map((row) => [`${row.collection} ${EJSON.stringify(row.record._id)}`, { ...row, bytes: Buffer.from(mongo.BSON.serialize(row.record)) }]))
  }
  const original = await readAll()

  /** Puts everything back, and gives the records that had been changed or deleted, as they were and as they had become. */
  const restore = async () => {
    const current = await readAll()
    const added = [...current].filter(([key]) => !original.has(key))
    const changed = [...original].filter(([key, { bytes }]) => !current.get(key)?.bytes.equals(bytes))
    await Promise.all(added.map(([, { collection, record }]) => db.collection(collection).deleteOne({ _id: record._id })))
    await Promise.all(changed.map(([, { collection, record }]) => db.collection(collection).replaceOne({ _id: record._id }, record, { upsert: true })))
    return changed.map(([key, { collection, record }]) => ({ collection, before: record, after: current.get(key)?.record }))
  }
  return { db, restore, close: () => client.close() }
}
