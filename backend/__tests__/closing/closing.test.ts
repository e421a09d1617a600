import { jest } from '@jest/globals'
import { subDays } from 'date-fns'
import supertest from 'supertest'
import { emailKeyOf } from '@/database/secret'
import { Closure } from '@/models/Closure'
import { Conversation } from '@/models/Conversation'
import { Listing } from '@/models/Listing'
import { Message } from '@/models/Message'
import { Report } from '@/models/Report'
import { Suspension } from '@/models/Suspension'
import { User } from '@/models/User'
import { resumeErasing } from '@/services/closing/erasing'
import { purgeReports } from '@/services/closing/purge'
import { RULES } from '@/services/closing/rules'
import { newEmail } from '../support/callers'
import { codeBroughtBy } from '../support/outbox'
import { useServer } from '../support/server'
import { busyUser, enquire, neighbours, report } from './lives'
import { closeAndErase, collectionsHolding, erasingDone } from './traces'

const server = useServer()

const askCode = (email) => codeBroughtBy(server.dataDir, email, () => server.guest.post('/auth/code', { email }).expect(204))

test('the counts are the user\'s own, and do not give away who has blocked them', async () => {
  const user = await busyUser(server, await neighbours(server), 'Counted')
  await user.get('/account/closure').expect(200, { alerts: 1, savedHomes: 1, liveListings: 1, otherListings: 1, blocks: 1, devices: 1, conversations: 2, reports: 1 })
})

test('every token and code stops working, and says why', async () => {
  const phone = await server.signIn()
  const laptop = await server.signIn({ email: phone.email })
  const code = await askCode(phone.email)
  await laptop.delete('/account').expect(204)
  for (const refused of [phone.get('/me'), laptop.delete('/account'), server.guest.post('/auth/refresh', { refreshToken: phone.refreshToken })]) {
    expect((await refused.expect(401)).body.code).toBe('account_closed')
  }
  await server.guest.post('/auth/verify', { email: phone.email, code }).expect(401)
})

test('a device with no session learns that its last account has closed, and only then', async () => {
  const [leaver, stayer] = await Promise.all([server.signIn(), server.signIn()])
  const path = `/auth/session?lastUserId=${leaver.id}`
  await server.guest.get(path).expect(200, { user: null })
  await leaver.delete('/account').expect(204)
  await server.guest.get(path).expect(200, { user: null, closed: true })
  expect((await stayer.get(path)).body).toEqual({ user: expect.objectContaining({ id: stayer.id }) })
})

test('a cookie session closes only from our own pages, and loses its cookie on hearing why', async () => {
  const email = newEmail()
  const browser = supertest.agent(server.url)
  await browser.post('/api/auth/verify').set('Origin', server.url).send({ email, code: await askCode(email), cookie: true }).expect(200)
  await browser.delete('/api/account').set('Origin', 'https://elsewhere.example').expect(403)
  await browser.delete('/api/account').set('Origin', server.url).expect(204)
  expect((await browser.get('/api/me').expect(401).expect('Set-Cookie', /^latchkey=;/)).body.code).toBe('account_closed')
})

test('closing twice at once closes once, with one confirmation', async () => {
  const user = await server.signIn()
  const replies = await Promise.all([1, 2, 3].map(() => user.delete('/account')))
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 401, 401])
  await erasingDone()
  expect(await server.outbox(user.email)).toHaveLength(1)
})

test('others see it closed before any erasing has run, and a failed erasing is taken up again', async () => {
  const others = await neighbours(server)
  const user = await busyUser(server, others, 'Stalled')
  const stall = jest.spyOn(RULES.find((rule) => rule.erase), 'erase').mockRejectedValue(new Error('The database is away.'))
  await user.delete('/account').expect(204)

  expect((await server.guest.get(`/listings/${user.own.id}`)).body.withheld).toBe(true)
  expect((await server.guest.get('/listings?q=LS6 1AN&radius=3')).body.items.map(({ id }) => id)).not.toContain(user.own.id)
  expect((await others.renter.get(`/conversations/${user.asLandlord.id}`)).body).toMatchObject({ status: 'closed', otherParty: { displayName: 'Former user' } })
  expect((await others.landlord.get('/blocks')).body.items).toEqual([])
  expect((await others.landlord.get('/me/export')).text).not.toMatch(/Stalled/i)
  expect(await Closure.countDocuments()).toBe(1)

  // Meanwhile the same person comes back, and the late erasing must leave their new account and its mail alone.
  const again = await server.signIn({ email: user.email })
  stall.mockRestore()
  await resumeErasing()
  await erasingDone()
  expect(await collectionsHolding(['Stalled'])).toEqual(['users'])
  expect((await server.outbox(user.email)).map(({ subject }) => subject)).toEqual([expect.stringMatching(/closed/), expect.stringMatching(/code/)])
  await again.get('/me').expect(200)
})

test('a suspended user can export and close, and is suspended again on coming back', async () => {
  const user = await server.signIn()
  await Suspension.create({ _id: emailKeyOf(user.email), reason: 'Asked for money before a viewing.' })
  await User.updateOne({ _id: user.id }, { status: 'suspended', suspensionReason: 'Asked for money before a viewing.' })
  await user.get('/shortlist').expect(403)
  await user.get('/me/export').expect(200)
  await user.get('/account/closure').expect(200)
  await closeAndErase(user)
  expect(await User.findById(user.id).lean()).not.toHaveProperty('suspensionReason')

  const again = await server.signIn({ email: user.email.toUpperCase() })
  expect((await again.get('/me')).body).toMatchObject({ status: 'suspended', suspensionReason: 'Asked for money before a viewing.' })
})

test('an unknown email that only wants to close is told so, and is left with no account', async () => {
  const email = newEmail()
  const { body } = await server.guest.post('/auth/verify', { email, code: await askCode(email), existingOnly: true }).expect(404)
  expect(body.code).toBe('no_account')
  expect(await User.exists({ email })).toBeNull()
})

describe('what is kept, and for how long', () => {
  const settle = ({ id }, daysAgo) => Report.updateOne({ _id: id }, { status: 'dismissed', settledAt: subDays(new Date(), daysAgo) })
  const kept = async ({ id }) => [await Conversation.countDocuments({ _id: id }), await Message.countDocuments({ conversationId: id })]

  test('a conversation is deleted when both have left, even at the same moment', async () => {
    const { landlord, renter, home } = await neighbours(server)
    const conversation = await enquire(renter, home)
    await Promise.all([landlord.delete('/account').expect(204), renter.delete('/account').expect(204)])
    await erasingDone()
    expect(await kept(conversation)).toEqual([0, 0])
  })

  test('a reported conversation outlasts both, until 90 days after its last report is settled', async () => {
    const { landlord, renter, home } = await neighbours(server)
    const conversation = await enquire(renter, home)
    const [first, second] = [await report(renter, 'conversation', conversation), await report(landlord, 'conversation', conversation)]
    await closeAndErase(landlord)
    await closeAndErase(renter)
    await settle(first, 91)
    await purgeReports()
    await settle(second, 89)
    await purgeReports()
    expect((await Report.find({ targetId: conversation.id }).lean()).map(({ _id }) => String(_id))).toEqual([second.id])
    expect(await kept(conversation)).toEqual([1, 2])

    await settle(second, 91)
    await purgeReports()
    expect(await Report.countDocuments({ targetId: conversation.id })).toBe(0)
    expect(await kept(conversation)).toEqual([0, 0])
  })

  test('a purge leaves the conversation of someone who stayed, and reports between people who both stayed', async () => {
    const [parted, stayed] = await Promise.all([neighbours(server), neighbours(server)])
    const conversation = await enquire(parted.renter, parted.home)
    const [unlinked, linked] = [await report(parted.renter, 'conversation', conversation), await report(stayed.renter, 'listing', stayed.home)]
    await closeAndErase(parted.landlord)
    await Promise.all([settle(unlinked, 400), settle(linked, 400)])
    await purgeReports()
    expect([await Report.countDocuments({ _id: unlinked.id }), await Report.countDocuments({ _id: linked.id })]).toEqual([0, 1])
    expect(await kept(conversation)).toEqual([1, 2])
  })

  test('a report keeps a home\'s masked text and follows its owner\'s email, while the home itself is blanked', async () => {
    const { landlord, renter, home } = await neighbours(server)
    await landlord.patch(`/listings/${home.id}`, { description: 'Wire the deposit, then come to 9 Birch Lane.' }).expect(200)
    const { id } = await report(renter, 'listing', home)
    await closeAndErase(landlord)
    const stored = await Report.findById(id).lean()
    expect(stored).toMatchObject({ subjectKey: emailKeyOf(landlord.email), listingText: { description: expect.stringContaining('Wire the deposit') } })
    expect(JSON.stringify(stored)).not.toMatch(new RegExp(`Birch|${landlord.id}`))
    expect(await Listing.findById(home.id).lean()).toMatchObject({ status: 'withdrawn', description: '', photos: [], masked: { description: '' } })

    const again = await server.signIn({ email: landlord.email })
    expect(String((await User.findOne({ emailKey: stored.subjectKey }).lean())._id)).toBe(again.id)
  })
})
