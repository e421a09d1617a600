import mongoose from 'mongoose'
import supertest from 'supertest'
import { emailKeyOf } from '@/database/secret'
import { PhotoChunk } from '@/models/PhotoChunk'
import { PhotoFile } from '@/models/PhotoFile'
import { Suspension } from '@/models/Suspension'
import { User } from '@/models/User'
import { RULES } from '@/services/closing/rules'
import { mailSettled, runAlerts } from '../support/alerts'
import { publishHome, uploadPhoto } from '../support/publishing'
import { useServer } from '../support/server'
import { busyUser, enquire, neighbours, report } from './lives'
import { closeAndErase, collectionsHolding, everyRecord } from './traces'

const server = useServer()

describe('the rules', () => {
  const refersToUser = (schema) => Object.values(schema.paths).some((type) =>
    [type.options.ref, type.options.type?.[0]?.ref].includes('User') || /(email|subject)Key$/.test(type.path) || (type.schema && refersToUser(type.schema)))
  const unruled = () => Object.values(mongoose.models)
    .filter((model) => refersToUser(model.schema) && !RULES.some((rule) => rule.model === model))
    .map((model) => model.modelName)

  test('every model that refers to a user says what closing does to it', () => {
    expect(unruled()).toEqual([])
    expect(RULES.filter((rule) => !rule.end && !rule.erase && !rule.keptBecause)).toEqual([])
  })

  test.each([
    ['a field', { userId: { type: 'ObjectId', ref: 'User' } }],
    ['a list', { members: [{ type: 'ObjectId', ref: 'User' }] }],
    ['a nested record', { visits: [{ by: { type: 'ObjectId', ref: 'User' } }] }],
    ['an email key', { emailKey: String }],
  ])('a new model is caught when it refers to a user by %s', (_how, fields) => {
    mongoose.model('Viewing', new mongoose.Schema(fields))
    const found = unruled()
    mongoose.deleteModel('Viewing')
    expect(found).toEqual(['Viewing'])
  })
})

describe('someone who used every feature, and then closed their account', () => {
  let others, leaver, secondDevice, loosePhoto, traces, before, after, mailBefore

  beforeAll(async () => {
    others = await neighbours(server)
    leaver = await busyUser(server, others, 'Quillfeather', 'instant')
    await leaver.delete(`/blocks/${others.renter.id}`).expect(204)
    secondDevice = await server.signIn({ email: leaver.email })
    loosePhoto = await uploadPhoto(leaver)
    await report(others.renter, 'conversation', await enquire(others.renter, await publishHome(leaver, { addressFull: '3 Quillfeatherton Mews' })))
    await leaver.post('/blocks', { userId: others.renter.id }).expect(204)
    await publishHome(others.landlord)
    await runAlerts()
    const moderator = await server.signIn()
    await User.updateOne({ _id: moderator.id }, { moderator: true })
    await moderator.post(`/admin/listings/${leaver.own.id}/hide`, { reason: 'Not their home to let.' }).expect(204)
    await moderator.post(`/admin/accounts/${leaver.id}/suspend`, { reason: 'Asked for money up front.' }).expect(204)
    await server.guest.post('/auth/code', { email: leaver.email }).expect(204)
    await mailSettled()

    traces = ['Quillfeather', leaver.email, 'LS6 1AN', '2031-07-19', leaver.accessToken, leaver.refreshToken, secondDevice.refreshToken, leaver.own.photos[0].url, loosePhoto.url]
    before = await everyRecord()
    mailBefore = await server.outbox(leaver.email)
    expect(await collectionsHolding(traces)).toEqual(['listings', 'messages', 'photos.chunks', 'photos.files', 'savedSearches', 'sessions', 'users'])
    await closeAndErase(leaver)
    after = await everyRecord()
  })

  test('no collection holds their email, name, address, text, tokens or photos', async () => {
    expect(await collectionsHolding(traces)).toEqual([])
    expect(await PhotoFile.countDocuments({ ownerId: leaver.id })).toBe(0)
    expect((await PhotoChunk.distinct('files_id')).sort()).toEqual((await PhotoFile.distinct('_id')).sort())
    await supertest(server.url).get(leaver.own.photos[0].url).expect(404)
  })

  test('their id is left only where others still point at it, and their email\'s key only where it must follow them', async () => {
    expect(await collectionsHolding([leaver.id])).toEqual(['conversations', 'listings', 'messages', 'rateCounters', 'users'])
    expect(await collectionsHolding([emailKeyOf(leaver.email)])).toEqual(['auditEntries', 'rateCounters', 'reports', 'suspensions'])
  })

  test('the confirmation is their only mail left, and no other mail or log line mentions them', async () => {
    expect(mailBefore.map(({ subject }) => subject)).toEqual(expect.arrayContaining([expect.stringMatching(/sign-in code/), expect.stringMatching(/new home/), expect.stringMatching(/enquiry/i)]))
    const mentions = (text) => traces.some((trace) => text.toLowerCase().includes(trace.toLowerCase()))
    const left = (await server.outbox()).filter((mail) => mentions(`${mail.raw}${mail.subject}${mail.text}${mail.html}`))
    expect(left.map((mail) => [mail.to.text, mail.subject])).toEqual([[leaver.email, 'Your Latchkey account is closed']])
    expect(left[0].text).not.toMatch(/Quillfeather/i)
    expect(server.logs.length).toBeGreaterThan(20)
    expect(server.logs.filter(mentions)).toEqual([])
  })

  test('no record that did not concern them has changed', () => {
    const photos = before.filter(({ collection, json }) => collection === 'photos.files' && json.includes(leaver.id)).map(({ id }) => id)
    const theirs = new Set(before.filter(({ json }) => [leaver.id, emailKeyOf(leaver.email), ...photos].some((link) => json.includes(link))))
    const now = new Set(after.map(({ json }) => json))
    expect(before.filter((record) => !theirs.has(record) && !now.has(record.json))).toEqual([])
  })

  test('the people they dealt with keep the history, from "Former user", with a line saying that it has ended', async () => {
    const { renter, landlord } = others
    const withheld = { id: leaver.own.id, withheld: true, available: false, status: 'withdrawn', saved: true }
    const { body: conversation } = await renter.get(`/conversations/${leaver.asLandlord.id}`).expect(200)
    expect(conversation).toMatchObject({ status: 'closed', otherParty: { displayName: 'Former user' } })
    expect(conversation.listing).toEqual(withheld)
    expect((await renter.get('/shortlist')).body.items).toEqual([withheld])
    const thread = (await renter.get(`/conversations/${leaver.asLandlord.id}/messages`)).body.items
    expect(thread.map(({ kind, body }) => kind === 'system' ? kind : body)).toEqual(['system', 'Come and see it on Friday.', 'Is it still free?'])
    expect(thread[2].answers).toMatchObject([{ question: 'A question from the landlord', value: 'No' }])

    const enquiry = (await landlord.get(`/conversations/${leaver.asRenter.id}/messages`)).body.items.at(-1)
    expect(enquiry).toMatchObject({ kind: 'enquiry', body: 'Is it still free?', answers: [] })
    expect(Object.keys(enquiry)).toEqual(expect.not.arrayContaining(['moveIn', 'householdSize', 'pets']))
    expect((await landlord.get('/blocks')).body.items).toEqual([])
    expect((await renter.get('/reports/mine')).body.items).toMatchObject([{ status: 'open', listingTitle: null }])
    await server.guest.get(`/listings/${leaver.draft.id}`).expect(404)
  })

  test('the same email starts a new, empty account, with only the suspension carried over', async () => {
    const again = await server.signIn({ email: leaver.email })
    expect(again.id).not.toBe(leaver.id)
    const { body } = await again.get('/me/export').expect(200)
    expect(body).toMatchObject({ profile: { displayName: null, status: 'suspended' }, shortlist: [], alerts: [], blocks: [], reports: [], listings: [], conversations: [], messages: [] })
    await Promise.all([Suspension.deleteMany(), User.updateOne({ _id: again.id }, { status: 'active' })])
    expect((await again.get(`/listings/${others.home.id}`)).body).not.toHaveProperty('addressFull')
  })
})
