import { Types } from 'mongoose'
import { readerById } from '@/database/readerById'
import { inTransaction } from '@/database/transaction'
import { User } from '@/models/User'
import { useServer } from '../support/server'

useServer()
let queries = 0
const read = readerById((ids) => {
  queries++
  return User.find({ _id: { $in: ids } }).lean()
})
const names = async (...ids) => (await read(ids)).map((user) => user.displayName)

test('reads made together share one query, and each gets its own records in order', async () => {
  const [one, two] = await User.create([{ displayName: 'One' }, { displayName: 'Two' }])
  queries = 0
  expect(await Promise.all([names(two._id, String(one._id)), names(new Types.ObjectId(), one._id), names('nonsense')])).toEqual([['Two', 'One'], ['One'], []])
  expect(queries).toBe(1)
})

test('a transaction sees its own write, a read beside it does not, and nothing is cached', async () => {
  const { _id } = await User.create({ displayName: 'Before' })
  let announce
  const beside = new Promise((resolve) => announce = resolve).then(() => names(_id))
  const seen = await inTransaction(async () => {
    await User.updateOne({ _id }, { displayName: 'After' })
    announce()
    return Promise.all([names(_id), beside])
  })
  expect(seen).toEqual([['After'], ['Before']])
  expect(await names(_id)).toEqual(['After'])
})
