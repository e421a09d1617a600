import { Block } from '@/models/Block'
import { Listing } from '@/models/Listing'
import { Report } from '@/models/Report'
import { enquire, neighbours, report } from '../closing/lives'
import { insertHome } from '../support/records'
import { useServer } from '../support/server'

const server = useServer()
const NOBODY = '0123456789abcdef01234567'

describe('blocks', () => {
  test('a block is made once however often it is asked for, is listed only to its maker, and can be lifted', async () => {
    const { landlord, renter, home } = await neighbours(server)
    await enquire(renter, home)
    await Promise.all([1, 2, 3, 4].map(() => renter.post('/blocks', { userId: landlord.id }).expect(204)))
    expect(await Block.countDocuments({ blockerId: renter.id })).toBe(1)
    expect((await renter.get('/blocks')).body).toMatchObject({ items: [{ blockedId: landlord.id, displayName: 'Lena Landlord' }], nextCursor: null })
    expect((await landlord.get('/blocks')).body.items).toEqual([])

    await landlord.delete(`/blocks/${renter.id}`).expect(204)
    expect(await Block.countDocuments({ blockerId: renter.id })).toBe(1)
    await renter.delete(`/blocks/${landlord.id}`).expect(204)
    expect((await renter.get('/blocks')).body.items).toEqual([])
  })

  test('blocking a landlord tells a stranger nothing of a name that holds the address, and either side of a conversation is named', async () => {
    const { landlord, renter, home } = await neighbours(server)
    await landlord.patch('/me', { displayName: '9 Birch Lane Ltd' }).expect(200)
    await enquire(renter, home)
    const stranger = await server.signIn()
    const namesOnBlocking = async (blocker, { id }) => {
      await blocker.post('/blocks', { userId: id }).expect(204)
      const blocks = [...(await blocker.get('/blocks')).body.items, ...(await blocker.get('/me/export')).body.blocks]
      return [...new Set(blocks.map(({ displayName }) => displayName))]
    }

    expect(await namesOnBlocking(stranger, landlord)).toEqual(['Someone you have no conversation with'])
    expect(await namesOnBlocking(renter, landlord)).toEqual(['9 Birch Lane Ltd'])
    expect(await namesOnBlocking(landlord, renter)).toEqual(['Rory Renter'])
  })

  test('nobody can block themselves, a closed account or an id that is no one\'s', async () => {
    const [user, leaver] = await Promise.all([server.signIn(), server.signIn()])
    await leaver.delete('/account').expect(204)
    expect((await user.post('/blocks', { userId: user.id }).expect(400)).body.fields).toEqual({ userId: 'You can\'t block yourself.' })
    await user.post('/blocks', { userId: { $ne: null } }).expect(400)
    await user.post('/blocks', { userId: leaver.id }).expect(404)
    await user.post('/blocks', { userId: NOBODY }).expect(404)
  })
})

describe('reports', () => {
  test('there is one unsettled report for each user and target, under parallel requests too', async () => {
    const { renter, home } = await neighbours(server)
    const made = await Promise.all([1, 2, 3, 4, 5, 6].map((n) => report(renter, 'listing', home, { details: `Try ${n}` })))
    expect(new Set(made.map(({ id }) => id)).size).toBe(1)
    await Report.updateOne({ _id: made[0].id }, { status: 'reviewing' })
    expect(await report(renter, 'listing', home)).toMatchObject({ id: made[0].id, status: 'reviewing' })
    expect((await report(await server.signIn(), 'listing', home)).id).not.toBe(made[0].id)

    await Report.updateOne({ _id: made[0].id }, { status: 'dismissed' })
    const next = await report(renter, 'listing', home)
    const first = (await renter.get('/reports/mine?limit=1')).body
    const second = (await renter.get(`/reports/mine?limit=1&cursor=${first.nextCursor}`)).body
    expect([...first.items, ...second.items]).toMatchObject([{ id: next.id, status: 'open', listingTitle: home.title }, { id: made[0].id, status: 'dismissed' }])
  })

  test('a conversation can be reported by the two people in it, and by nobody else', async () => {
    const { landlord, renter, home } = await neighbours(server)
    const conversation = await enquire(renter, home)
    await (await server.signIn()).post('/reports', { targetType: 'conversation', targetId: conversation.id, reason: 'scam' }).expect(404)
    for (const [reporter, subject] of [[renter, landlord], [landlord, renter]]) {
      const { id } = await report(reporter, 'conversation', conversation)
      expect(String((await Report.findById(id).lean()).subjectId)).toBe(subject.id)
    }
  })

  test('a conversation can still be reported after the other person has left', async () => {
    const { landlord, renter, home } = await neighbours(server)
    const conversation = await enquire(renter, home)
    await landlord.delete('/account').expect(204)
    const stored = await Report.findById((await report(renter, 'conversation', conversation)).id).lean()
    expect(stored.unlinked).toBe(true)
    expect(stored).not.toHaveProperty('subjectId')
  })

  test('a report shows nothing of a draft or a hidden home', async () => {
    const { landlord, renter, home } = await neighbours(server)
    for (const targetId of [await insertHome(landlord.id, { status: 'draft' }), NOBODY]) {
      await renter.post('/reports', { targetType: 'listing', targetId, reason: 'scam' }).expect(404)
    }
    await Listing.updateOne({ _id: home.id }, { status: 'hidden' })
    expect((await report(renter, 'listing', home)).listingTitle).toBeNull()
  })

  test('details are optional up to 1,000 characters, and a bad field is named', async () => {
    const { renter, home } = await neighbours(server)
    const { body } = await renter.post('/reports', { targetType: 'listing', targetId: home.id, reason: 'rude', details: 'x'.repeat(1_001) }).expect(400)
    expect(Object.keys(body.fields)).toEqual(['reason', 'details'])
    expect((await report(renter, 'listing', home, { details: ` ${'x'.repeat(1_000)}\n` })).details).toHaveLength(1_000)
  })
})
