// What moderators read of a landlord who has left, when the address that masking needs has been erased.
import { jest } from '@jest/globals'
import { emailKeyOf } from '@/database/secret'
import { Listing } from '@/models/Listing'
import { resumeErasing } from '@/services/closing/erasing'
import { addModerator } from '@/services/moderation/moderators'
import { useServer } from '../support/server'
import { eventually } from '../support/waiting'
import { enquire, neighbours, report } from './lives'
import { closeAndErase, collectionsHolding, erasingDone } from './traces'

const server = useServer()
let moderator

beforeAll(async () => {
  moderator = await server.signIn()
  await addModerator(moderator.email)
})

const fileOf = async ({ id }) => (await moderator.get(`/admin/reports/${id}`).expect(200)).body
const enquiryIn = async ({ id }) => (await moderator.get(`/admin/reports/${id}/messages`).expect(200)).body.items.at(-1)

/** A renter who has enquired about 47 Alder Road. */
const contact = async (answer = 'At the hospital') => {
  const { landlord, renter, home } = await neighbours(server)
  await landlord.patch(`/listings/${home.id}`, { addressFull: '47 Alder Road, Leeds' }).expect(200)
  return { landlord, renter, home, conversation: await enquire(renter, home, { answers: [{ questionId: home.questions[0].id, value: answer }] }) }
}

test('an enquiry\'s answers keep the street from moderators, and still go when the renter leaves', async () => {
  const { landlord, renter, conversation } = await contact('Quillfeather Ltd, just by alder')
  await closeAndErase(landlord)
  const made = await report(renter, 'conversation', conversation)
  expect((await enquiryIn(made)).answers).toEqual([{ questionId: expect.any(String), question: expect.any(String), value: 'Quillfeather Ltd, just by [hidden]' }])
  const { text } = await renter.get(`/conversations/${conversation.id}/messages`).expect(200)
  expect(text).toContain('just by alder')
  expect(text).not.toContain('[hidden]')

  await closeAndErase(renter)
  expect(await collectionsHolding(['Quillfeather'])).toEqual([])
})

test.each([
  ['I paid £500 for the keys and nobody on Alder knew him.', 'I paid £500 for the keys and nobody on [hidden] knew him.'],
  ['alder is not his to let. He took my deposit and didn\'t reply.', '[hidden] is not his to let. He took my deposit and didn\'t reply.'],
  ['Total scam, the ALDER house belongs to someone else', 'Total scam, the [hidden] house belongs to someone else'],
])('a report made once the address has gone keeps its sense and loses the street: %s', async (details, shown) => {
  const { landlord, renter, home, conversation } = await contact()
  await closeAndErase(landlord)
  for (const made of [await report(renter, 'conversation', conversation, { details }), await report(renter, 'listing', home, { details })]) {
    expect([made.details, (await fileOf(made)).details]).toEqual([details, shown])
  }
})

test('a report made just before the address is erased loses the street and nothing else', async () => {
  const { landlord, renter, conversation } = await contact()
  const stall = jest.spyOn(Listing, 'updateMany').mockRejectedValue(new Error('The database is away.'))
  await landlord.delete('/account').expect(204)
  await eventually(() => expect(stall).toHaveBeenCalled())
  const made = await report(renter, 'conversation', conversation, { details: 'Paid by Revolut, and nobody on Alder knew him.' })
  stall.mockRestore()
  await resumeErasing()
  await erasingDone()
  expect((await fileOf(made)).details).toBe('Paid by Revolut, and nobody on [hidden] knew him.')
})

test('a report keeps the street hidden when its landlord then changes the address', async () => {
  const { landlord, renter, home } = await contact()
  const made = await report(renter, 'listing', home, { details: 'Nobody on Alder knew him.' })
  await landlord.patch(`/listings/${home.id}`, { addressFull: '9 Birch Lane, Leeds' }).expect(200)
  expect((await fileOf(made)).details).toBe('Nobody on [hidden] knew him.')
})

test('someone who left with nothing against them can still be reported, but nothing is kept to follow them by', async () => {
  const { landlord, renter, conversation } = await contact()
  await closeAndErase(landlord)
  const made = await report(renter, 'conversation', conversation)
  expect(await fileOf(made)).toMatchObject({ status: 'open', subject: null })
  expect(await collectionsHolding([emailKeyOf(landlord.email)])).toEqual([])
})
