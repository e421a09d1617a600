import { jest } from '@jest/globals'
import { Listing } from '@/models/Listing'
import { insertHome } from '../support/records'
import { setClock, useServer } from '../support/server'

const server = useServer()
let landlord
beforeAll(async () => {
  landlord = await server.signIn()
})
afterEach(() => jest.useRealTimers())

test('saving is repeatable, even in parallel, and belongs to one account', async () => {
  const [renter, other, id] = [await server.signIn(), await server.signIn(), await insertHome(landlord.id)]
  await Promise.all([1, 2, 3].map(() => renter.put(`/shortlist/${id}`).expect(204)))
  await other.delete(`/shortlist/${id}`).expect(204)
  expect((await renter.get('/shortlist')).body).toEqual({ items: [expect.objectContaining({ id, saved: true, available: true, rentPw: 30_000 })], nextCursor: null })
  expect((await renter.get(`/listings/${id}`)).body.saved).toBe(true)
  expect((await other.get('/shortlist')).body.items).toEqual([])
})

test('pages run newest first, with no repeat among homes saved in the same instant', async () => {
  const renter = await server.signIn()
  const ids = []
  setClock(Date.now())
  for (let count = 0; count < 7; count++) {
    ids.unshift(await insertHome(landlord.id))
    await renter.put(`/shortlist/${ids[0]}`).expect(204)
  }
  const seen = []
  for (let cursor; cursor !== null;) {
    const { body } = await renter.get('/shortlist').query({ limit: 3, cursor }).expect(200)
    seen.push(...body.items.map((home) => home.id))
    cursor = body.nextCursor
  }
  expect(seen).toEqual(ids)
  await renter.get('/shortlist?cursor=nonsense').expect(400)
})

test('a home that has gone stays until it is removed, and a hidden one shows nothing of itself', async () => {
  const renter = await server.signIn()
  const [taken, hidden] = [await insertHome(landlord.id), await insertHome(landlord.id)]
  for (const [id, status] of [[taken, 'let'], [hidden, 'hidden']]) {
    await renter.put(`/shortlist/${id}`).expect(204)
    await Listing.updateOne({ _id: id }, { status })
  }
  expect((await renter.get('/shortlist')).body.items).toEqual([
    { id: hidden, withheld: true, available: false, status: 'hidden', saved: true },
    expect.objectContaining({ id: taken, available: false, title: 'Bright two-bed terrace' }),
  ])
  await renter.delete(`/shortlist/${hidden}`).expect(204)
  expect((await renter.get('/shortlist')).body.items).toHaveLength(1)
})

test('a draft cannot be saved', async () => {
  await (await server.signIn()).put(`/shortlist/${await insertHome(landlord.id, { status: 'draft' })}`).expect(404)
})

test('requests that arrive together each see their own hearts', async () => {
  const renters = [await server.signIn(), await server.signIn()]
  const ids = [await insertHome(landlord.id), await insertHome(landlord.id)]
  await Promise.all(renters.map((renter, at) => renter.put(`/shortlist/${ids[at]}`).expect(204)))
  const asks = Array.from({ length: 40 }, (_each, index) => ({ who: index % 2, home: (index >> 1) % 2 }))
  const replies = await Promise.all(asks.map(({ who, home }) => renters[who].get(`/listings/${ids[home]}`)))
  expect(replies.map(({ body }) => body.saved)).toEqual(asks.map(({ who, home }) => who === home))
})
