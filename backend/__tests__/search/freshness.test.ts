import { jest } from '@jest/globals'
import { mongo } from 'mongoose'
import { Listing } from '@/models/Listing'
import { User } from '@/models/User'
import { refreshSearch } from '@/services/search'
import { insertHome, storedHome } from '../support/records'
import { useServer } from '../support/server'
import { eventually } from '../support/waiting'
import { idsOf, newOwner } from './searching'

// Every change waits at this gate on its way out of the driver, so that a test can make the index fall behind.
let gate = Promise.resolve()
let heldListing = false
const { next } = mongo.ChangeStream.prototype
mongo.ChangeStream.prototype.next = async function () {
  const change = await next.call(this)
  heldListing = change.ns?.coll === 'listings' || heldListing
  await gate
  return change
}

const withStreamHeld = async (work, failure = undefined) => {
  let open
  heldListing = false
  gate = new Promise((resolve, reject) => open = () => failure ? reject(failure) : resolve())
  gate.catch(() => undefined)
  try {
    await work()
  } finally {
    open()
    gate = Promise.resolve()
  }
}

const server = useServer()

let latitudes = 0
/** Somewhere that no other test's homes are. */
const newSpot = () => {
  const spot = { approxLat: 51 + ++latitudes / 2, approxLng: -2 }
  const search = async (query = {}) => (await server.guest.get('/listings').query({ lat: spot.approxLat, lng: -2, radius: 1, ...query }).expect(200)).body
  return { spot, search, reaches: (count) => eventually(async () => expect((await search({ limit: 0 })).count).toBe(count), 50_000) }
}

test('a node that made a change shows it without waiting for the stream', async () => {
  const [{ spot, search }, owner] = [newSpot(), await newOwner()]
  await withStreamHeld(async () => {
    const id = await insertHome(owner, spot)
    expect((await search()).count).toBe(0)
    await refreshSearch({ listingIds: [id] })
    expect((await search()).count).toBe(1)
    await User.updateOne({ _id: owner }, { status: 'suspended' })
    await refreshSearch({ ownerIds: [owner] })
    expect((await search({ limit: 0 })).count).toBe(0)
  })
})

test('an index that has fallen behind shows no wrong home, and still fills the page', async () => {
  const [{ spot, search, reaches }, owner, banned] = [newSpot(), await newOwner(), await newOwner()]
  const ids = []
  for (let pounds = 1; pounds <= 8; pounds++) {
    ids.push(await insertHome(pounds === 1 ? banned : owner, { ...spot, rentPcm: pounds * 100, petsAllowed: true }))
  }
  await reaches(8)
  await withStreamHeld(async () => {
    await User.updateOne({ _id: banned }, { status: 'suspended' })
    await Listing.updateOne({ _id: ids[1] }, { status: 'let' })
    await Listing.updateOne({ _id: ids[2] }, { rentPcm: 900 })
    await Listing.updateOne({ _id: ids[3] }, { petsAllowed: false })
    await Listing.deleteOne({ _id: ids[4] })
    const page = await search({ sort: 'priceAsc', limit: 5, filters: '{"pets":true}' })
    expect(idsOf([page])).toEqual([ids[5], ids[6], ids[7], ids[2]])
    expect(page.count).toBe(4)
  })
})

test('homes follow their owner out of search, and back when a suspension is lifted', async () => {
  const [{ spot, reaches }, owner] = [newSpot(), await newOwner()]
  await Promise.all([insertHome(owner, spot), insertHome(owner, spot), insertHome(owner, { ...spot, status: 'draft' })])
  await reaches(2)
  for (const [status, count] of [['suspended', 0], ['active', 2], ['closed', 0]]) {
    await User.updateOne({ _id: owner }, { status })
    await reaches(count)
  }
})

test('a stream that cannot resume is replaced by a rebuild', async () => {
  const [{ spot, reaches }, owner] = [newSpot(), await newOwner()]
  const gone = await insertHome(owner, spot)
  await reaches(1)
  await withStreamHeld(async () => {
    await Listing.deleteOne({ _id: gone })
    await Listing.insertMany([storedHome(owner, spot), storedHome(owner, spot)])
    await eventually(() => expect(heldListing).toBe(true))
  }, new mongo.MongoServerError({ message: 'History lost', code: 286 }))
  await reaches(2)
  await insertHome(owner, spot)
  await reaches(3)
})

test('a read that fails is tried again', async () => {
  const [{ spot, reaches }, owner] = [newSpot(), await newOwner()]
  await withStreamHeld(async () => {
    const id = await insertHome(owner, spot)
    jest.spyOn(User, 'find').mockImplementationOnce(() => {
      throw new mongo.MongoNetworkError('The database is away')
    })
    await refreshSearch({ listingIds: [id] })
    await reaches(1)
  })
})

test('it keeps up with a bulk load, and with the collection being dropped', async () => {
  const [{ spot, reaches }, owner] = [newSpot(), await newOwner()]
  await Listing.collection.insertMany(Array.from({ length: 12_000 }, () => storedHome(owner, spot)))
  await reaches(12_000)
  await Listing.collection.drop()
  await reaches(0)
})
