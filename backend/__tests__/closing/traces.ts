import { database } from '@/database/connection'
import { Closure } from '@/models/Closure'
import { mailSettled } from '../support/alerts'
import { eventually } from '../support/waiting'

/** Every record of every collection, whether or not a model declares it. */
export const everyRecord = async (db = database()) => {
  const collections = await db.collections()
  return (await Promise.all(collections.map(async (collection) =>
    (await collection.find().toArray()).map((record) => ({ collection: collection.collectionName, id: String(record._id), json: JSON.stringify(record) }))))).flat()
}

/** The collections in which any of these strings appears, in any letter case. */
export const collectionsHolding = async (strings, db?) => {
  const holding = (await everyRecord(db)).filter(({ json }) => strings.some((string) => json.toLowerCase().includes(string.toLowerCase())))
  return [...new Set(holding.map(({ collection }) => collection))].sort()
}

export const erasingDone = async () => {
  await eventually(async () => expect(await Closure.countDocuments()).toBe(0))
  await mailSettled()
}

export const closeAndErase = async (user) => {
  await user.delete('/account').expect(204)
  await erasingDone()
}
