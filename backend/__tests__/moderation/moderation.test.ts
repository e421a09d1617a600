import { randomUUID } from 'node:crypto'
import { jest } from '@jest/globals'
import { EnquiryRefusals } from '@/models/EnquiryRefusals'
import { Listing } from '@/models/Listing'
import { Suspension } from '@/models/Suspension'
import { maskForModerators } from '@/services/moderation/masking'
import { addModerator } from '@/services/moderation/moderators'
import { mailSettled } from '../support/alerts'
import { newEmail } from '../support/callers'
import { runCli } from '../support/processes'
import { publishHome } from '../support/publishing'
import { useServer } from '../support/server'
import { eventually } from '../support/waiting'

const server = useServer({ LATCHKEY_ENQUIRIES_PER_HOUR: '2' })
const ADDRESS = /alder|LS6 ?2QT|\b47\b/i
const reason = 'Asks for money before a viewing.'
let moderator

const newModerator = async () => {
  const caller = await server.signIn({ displayName: 'Mo' })
  await addModerator(caller.email)
  return caller
}
beforeAll(async () => moderator = await newModerator())

const scene = async (fields?) => {
  const [landlord, renter] = await Promise.all([server.signIn({ displayName: 'Lee' }), server.signIn({ displayName: 'Ray' })])
  return { landlord, renter, home: await publishHome(landlord, fields) }
}
const enquire = (renter, home, body = 'Is it free?') => renter.post('/conversations', { listingId: home.id, body, answers: [], clientId: randomUUID() })
const say = (caller, id, body) => caller.post(`/conversations/${id}/messages`, { body, clientId: randomUUID() }).expect(200)
const report = async (caller, targetType, targetId, details = '') => (await caller.post('/reports', { targetType, targetId, reason: 'scam', details }).expect(200)).body.id
const read = async (path) => (await moderator.get(path).expect(200)).body
const statusSeenBy = async (caller) => (await caller.get('/reports/mine')).body.items[0].status
const isFound = async ({ id }) => (await server.guest.get('/listings?q=Leeds&radius=5&limit=100')).body.items.some((card) => card.id === id)
const noticesTo = async ({ email }) => {
  await mailSettled()
  return (await server.outbox(email)).filter(({ subject }) => subject.startsWith('Your '))
}

test('only the command line makes a moderator, and removing one takes effect at once', async () => {
  const email = newEmail()
  expect(await runCli(['moderator', 'add', ` ${email.toUpperCase()} `], server.env)).toMatchObject({ code: 0, output: expect.stringContaining(`${email} is a moderator`) })
  const caller = await server.signIn({ email })
  await caller.get('/admin/reports').expect(200)
  expect((await runCli(['moderator', 'remove', email], server.env)).code).toBe(0)
  await caller.patch('/me', { moderator: true })
  await caller.get('/admin/reports').expect(403)
  await server.guest.get('/admin/reports').expect(401)
  expect(await runCli(['moderator', 'remove', email], server.env)).toEqual({ code: 1, output: 'That email is not a moderator\'s.\n' })
  expect((await read(`/admin/audit?account=${caller.id}`)).items.map(({ action, moderator }) => [action, moderator])).toEqual([['removeModerator', null], ['addModerator', null]])
})

test('hiding takes effect at once, tells the owner, settles the report, is logged, and only a moderator can undo it', async () => {
  const { landlord, renter, home } = await scene({ title: '<b>Flat</b> at 47 Alder Road' })
  const reportId = await report(renter, 'listing', home.id)
  expect((await read('/admin/reports')).items[0]).toMatchObject({ id: reportId, listingTitle: '<b>Flat</b> at [hidden]' })
  expect((await moderator.post(`/admin/listings/${home.id}/hide`, { reason: ' ' }).expect(400)).body.fields).toEqual({ reason: 'Give a reason.' })
  await moderator.post(`/admin/listings/${home.id}/hide`, { reason: '<i>Scam</i>\r\nBcc: x@example.test', reportId }).expect(204)
  await moderator.post(`/admin/listings/${home.id}/hide`, { reason }).expect(409)

  expect(await isFound(home)).toBe(false)
  expect((await renter.get(`/listings/${home.id}`)).body.withheld).toBe(true)
  expect(await statusSeenBy(renter)).toBe('actioned')
  for (const status of ['live', 'withdrawn']) {
    await landlord.patch(`/listings/${home.id}`, { status }).expect(403)
  }
  const [mail, ...others] = await noticesTo(landlord)
  expect([mail.subject, mail.bcc, others]).toEqual(['Your listing has been hidden', undefined, []])
  expect(mail.html).toContain('&lt;i&gt;Scam&lt;/i&gt;')
  expect(mail.html).not.toContain('<b>')
  expect(mail.text).not.toMatch(ADDRESS)
  expect(mail.text).toContain(`${server.url}/homes/${home.id}`)

  await moderator.post(`/admin/listings/${home.id}/restore`, { reason: 'A mistake.' }).expect(204)
  expect(await isFound(home)).toBe(true)
  expect((await read(`/admin/audit?listingId=${home.id}`)).items).toMatchObject([
    { action: 'restoreListing', reason: 'A mistake.', moderator: { displayName: 'Mo' }, subject: { ref: landlord.id } },
    { action: 'hideListing', reportId },
  ])
})

test('a let home is restored as let, and a draft cannot be seen', async () => {
  const { landlord, home } = await scene()
  await landlord.patch(`/listings/${home.id}`, { status: 'let' }).expect(200)
  for (const action of ['hide', 'restore']) {
    await moderator.post(`/admin/listings/${home.id}/${action}`, { reason }).expect(204)
  }
  const draft = await publishHome(landlord, { status: 'draft' })
  await moderator.get(`/admin/listings/${draft.id}`).expect(404)
  expect((await read(`/admin/accounts/${landlord.id}/listings`)).items).toMatchObject([{ id: home.id, status: 'let' }])
})

test('suspending hides a user\'s homes and shuts them out, until they are reinstated', async () => {
  const { landlord, home } = await scene()
  const { body: found } = await moderator.post('/admin/accounts/find', { email: landlord.email.toUpperCase() }).expect(200)
  expect(JSON.stringify(found)).not.toContain('@')
  await moderator.post(`/admin/accounts/${found.ref}/suspend`, { reason }).expect(204)
  expect(await isFound(home)).toBe(false)
  await landlord.get('/alerts').expect(403)
  expect((await landlord.get('/me')).body).toMatchObject({ status: 'suspended', suspensionReason: reason })

  await moderator.post(`/admin/accounts/${found.ref}/reinstate`, { reason: 'Explained.' }).expect(204)
  await moderator.post(`/admin/accounts/${found.ref}/reinstate`, { reason }).expect(409)
  expect(await isFound(home)).toBe(true)
  await landlord.get('/alerts').expect(200)
  expect((await noticesTo(landlord)).map(({ subject }) => subject)).toEqual(['Your account has been suspended', 'Your account has been reinstated'])
  await moderator.post('/admin/accounts/find', { email: newEmail() }).expect(404)
  await moderator.post(`/admin/accounts/${'0'.repeat(64)}/suspend`, { reason }).expect(404)
})

test('someone who closes their account can still be suspended, and comes back suspended', async () => {
  const { landlord, renter, home } = await scene()
  const reportId = await report(renter, 'listing', home.id)
  await landlord.delete('/account').expect(204)
  const { subject, listingTitle } = await read(`/admin/reports/${reportId}`)
  expect([subject.closed, subject.displayName, listingTitle]).toEqual([true, null, home.title])
  await moderator.post(`/admin/accounts/${subject.ref}/suspend`, { reason, reportId }).expect(204)
  expect(await statusSeenBy(renter)).toBe('actioned')

  const again = await server.signIn({ email: landlord.email })
  await again.get('/alerts').expect(403)
  await moderator.post(`/admin/accounts/${subject.ref}/reinstate`, { reason }).expect(204)
  await again.get('/alerts').expect(200)
})

test.each([['suspend', 'suspended'], ['reinstate', 'active']])('to %s someone in the middle of their first sign-in reaches the new account', async (action, status) => {
  const { landlord, renter, home } = await scene()
  const reportId = await report(renter, 'listing', home.id)
  await landlord.delete('/account').expect(204)
  const { ref } = (await read(`/admin/reports/${reportId}`)).subject
  if (action === 'reinstate') {
    await moderator.post(`/admin/accounts/${ref}/suspend`, { reason }).expect(204)
  }

  // The sign-in stops once it has read the email's standing, until the action has either finished or had to start again.
  let acting
  let attempts = 0
  let finished = false
  const { find, findById } = Suspension
  const spies = [
    jest.spyOn(Suspension, 'find').mockImplementation((...args) => (attempts += 1) && find.apply(Suspension, args)),
    jest.spyOn(Suspension, 'findById').mockImplementationOnce((key) => ({
      lean: async () => {
        const standing = await findById.call(Suspension, key).lean()
        acting = moderator.post(`/admin/accounts/${ref}/${action}`, { reason }).expect(204).then(() => finished = true)
        await eventually(() => expect(finished || attempts > 1).toBe(true))
        return standing
      },
    })),
  ]
  const again = await server.signIn({ email: landlord.email })
  expect(await acting).toBe(true)
  spies.forEach((spy) => spy.mockRestore())
  expect((await again.get('/me')).body.status).toBe(status)
})

test('the reporter sees each change of status, and settling needs a reason', async () => {
  const { landlord, renter, home } = await scene()
  const id = await report(renter, 'listing', home.id)
  await landlord.patch(`/listings/${home.id}`, { title: 'Nothing to see' }).expect(200)
  expect((await read(`/admin/reports/${id}`)).textWhenReported.title).toBe(home.title)
  await moderator.patch(`/admin/reports/${id}`, { status: 'reviewing' }).expect(204)
  expect(await statusSeenBy(renter)).toBe('reviewing')
  await moderator.patch(`/admin/reports/${id}`, { status: 'dismissed' }).expect(400)
  await moderator.patch(`/admin/reports/${id}`, { status: 'dismissed', reason }).expect(204)
  for (const status of ['reviewing', 'actioned', 'dismissed']) {
    expect((await moderator.patch(`/admin/reports/${id}`, { status, reason }).expect(409)).body.message).toBe('This report is already marked “Dismissed”.')
  }
  expect((await read('/admin/reports?status=dismissed')).items.map((row) => row.id)).toEqual([id])

  const second = await report(renter, 'listing', home.id)
  expect((await read(`/admin/reports/${second}`)).textWhenReported).toBeNull()
  await moderator.patch(`/admin/reports/${id}`, { status: 'open' }).expect(409)
  const other = await scene()
  await moderator.post(`/admin/listings/${other.home.id}/hide`, { reason, reportId: second }).expect(400)
  expect((await Listing.findById(other.home.id)).status).toBe('live')
})

test('nobody judges their own case', async () => {
  const { landlord, renter, home } = await scene()
  await addModerator(landlord.email)
  const id = await report(renter, 'listing', home.id)
  await moderator.post(`/admin/listings/${home.id}/hide`, { reason }).expect(204)
  await landlord.post(`/admin/listings/${home.id}/restore`, { reason }).expect(403)
  await landlord.get(`/admin/reports/${id}`).expect(403)
  await landlord.patch(`/admin/reports/${id}`, { status: 'dismissed', reason }).expect(403)
  await landlord.post(`/admin/accounts/${landlord.id}/suspend`, { reason }).expect(403)
  expect((await read(`/admin/listings/${home.id}`)).hidden).toBe(true)
})

test('a conversation is read only through its report, and never shows the address, even once its owner has left', async () => {
  const { landlord, renter, home } = await scene({ description: 'Find us at 47 Alder Road, LS6 2QT.' })
  const { body: { id } } = await enquire(renter, home).expect(200)
  await say(landlord, id, 'Come to 47 Alder Road, ls62qt. Send £500 first.')
  await say(renter, id, 'Is alder road the one with no. 47 on the bins? I know Alder well.')
  await renter.post('/blocks', { userId: landlord.id })
  await say(landlord, id, 'Pay now')
  await moderator.get(`/admin/reports/${await report(renter, 'listing', home.id)}/messages`).expect(404)
  await moderator.get(`/conversations/${id}/messages`).expect(404)

  const reportId = await report(renter, 'conversation', id, 'I went to 47 Alder Road and nobody on Alder knew him.')
  const seen = async () => {
    const [file, { items }] = [await read(`/admin/reports/${reportId}`), await read(`/admin/reports/${reportId}/messages`)]
    expect([file.details, file.home?.listing.description, ...items.map(({ body }) => body)].join('\n')).not.toMatch(ADDRESS)
    expect(JSON.stringify([file, items])).not.toMatch(/alder|2QT|addressFull/i)
    return items.filter(({ kind }) => kind !== 'system')
  }
  expect(await seen()).toMatchObject([
    { from: 'landlord', body: 'Pay now', delivered: false },
    { from: 'renter' },
    { from: 'landlord', body: 'Come to [hidden]. Send £500 first.', delivered: true },
    { from: 'renter', kind: 'enquiry' },
  ])
  await landlord.delete('/account').expect(204)
  await eventually(async () => expect((await Listing.findById(home.id).lean()).addressFull).toBeFalsy())
  expect(await seen()).toHaveLength(4)
})

test('a conversation first reported after its landlord has left hides the street too, and the renter still reads what was written', async () => {
  const { landlord, renter, home } = await scene()
  const { body: { id } } = await enquire(renter, home).expect(200)
  await say(landlord, id, 'Meet me on Alder with £500.')
  await landlord.delete('/account').expect(204)
  await eventually(async () => expect((await Listing.findById(home.id).lean()).addressFull).toBeFalsy())
  const { items } = await read(`/admin/reports/${await report(renter, 'conversation', id)}/messages`)
  expect(items.map(({ body }) => body)).toContain('Meet me on [hidden] with £500.')
  const { text } = await renter.get(`/conversations/${id}/messages`).expect(200)
  expect(text).toContain('Meet me on Alder with £500.')
  expect(text).not.toContain('[hidden]')
})

test.each([
  ['My other flat is 12b Upper Mill Lane, M1 4AB.', 'My other flat is [hidden].'],
  ['try 9, station rd instead', 'try [hidden] instead'],
  ['It is Rose Cottage, past the church', 'It is [hidden], past the church'],
  ['Come to Alder, by the shop', 'Come to [hidden], by the shop'],
  ['alder is quiet, for Leeds', '[hidden] is quiet, for Leeds'],
  ['Wire £1,300 by the end of the day', 'Wire £1,300 by the end of the day'],
  ['It is close to the main road', 'It is close to the main road'],
])('a bare street name is masked, and other addresses by their shape: %s', (text, masked) => {
  expect(maskForModerators([text], { addressFull: '47 Alder Road, Leeds', postcode: 'LS6 2QT' })).toEqual([masked])
})

test('an account that keeps reaching the enquiry limit is listed until its mark is cleared', async () => {
  const { landlord, renter, home } = await scene()
  await enquire(renter, home).expect(200)
  await enquire(renter, await publishHome(landlord)).expect(200)
  const third = await publishHome(landlord)
  for (let count = 0; count < 5; count += 1) {
    await enquire(renter, third).expect(429)
  }
  expect((await read('/admin/marks')).items).toMatchObject([{ account: { ref: renter.id, displayName: 'Ray' }, refusals: 5 }])
  await moderator.post(`/admin/accounts/${renter.id}/clear-mark`, { reason: 'A keen renter.' }).expect(204)
  expect((await read('/admin/marks')).items).toEqual([])
  expect(await noticesTo(renter)).toEqual([])
})

test('marked accounts come a page at a time, and none is skipped where times tie', async () => {
  const keys = [...'edcba'].map((digit) => digit.repeat(64))
  const lastAt = new Date()
  await EnquiryRefusals.insertMany(keys.map((_id) => ({ _id, count: 5, marked: true, lastAt, expiresAt: new Date(Date.now() + 86_400_000) })))
  const first = await read('/admin/marks?limit=3')
  const second = await read(`/admin/marks?limit=3&cursor=${first.nextCursor}`)
  expect([first, second].map(({ items }) => items.map(({ account }) => account.ref))).toEqual([keys.slice(0, 3), keys.slice(3)])
  expect(second.nextCursor).toBeNull()
  await moderator.get(`/admin/audit?cursor=${first.nextCursor}`).expect(400)
})
