import { EnquiryRefusals } from '@/models/EnquiryRefusals'
import { Listing } from '@/models/Listing'
import { SignInCode } from '@/models/SignInCode'
import { User } from '@/models/User'
import { insertHome, storedHome } from '../support/records'
import { useServer } from '../support/server'
import { bodiesSeenBy, enquire, strangers, talking, unreadOf } from './pairs'

const server = useServer({ LATCHKEY_ENQUIRIES_PER_HOUR: '3' })

const ADDRESS = /Alder|LS6 2QT/
const question = (id, kind, text, required, options = []) => ({ id, kind, text, required, options })
const QUESTIONS = [
  question('job', 'text', 'What do you do?', true),
  question('smoke', 'yesno', 'Do you smoke?', false),
  question('meet', 'choice', 'Meet at Alder Road?', true, ['Outside 47 Alder Road', 'By video']),
]
const MASKED = [QUESTIONS[0], QUESTIONS[1], question('meet', 'choice', 'Meet at [hidden]?', true, ['Outside [hidden]', 'By video'])]
const withQuestions = () => strangers(server, { questions: QUESTIONS, masked: { ...storedHome(null).masked, questions: MASKED } })
const answers = (given) => ({ answers: Object.entries(given).map(([questionId, value]) => ({ questionId, value })) })

test('an enquiry is one message and one unread, and earns the address', async () => {
  const { landlord, renter, listingId } = await strangers(server)
  const { body } = await enquire(renter, listingId, { moveIn: '2027-04-01', householdSize: 2, pets: false, displayName: ' Sam  Patel ' }).expect(200)
  expect(body).toMatchObject({
    role: 'renter',
    status: 'open',
    unread: 0,
    otherParty: { id: landlord.id, displayName: 'Lena Landlord' },
    listing: { addressFull: '47 Alder Road, Leeds', postcode: 'LS6 2QT', conversationId: body.id },
    lastMessage: { kind: 'enquiry', moveIn: '2027-04-01', householdSize: 2, pets: false },
  })
  expect((await landlord.get('/conversations').expect(200)).body.items).toMatchObject([{ id: body.id, unread: 1, otherParty: { displayName: 'Sam Patel' } }])
})

test('enquiring again, or many times at once, gives the one conversation and spends one enquiry', async () => {
  const { landlord, renter, listingId } = await strangers(server)
  const replies = await Promise.all([1, 2, 3].map(() => enquire(renter, listingId).expect(200)))
  replies.push(...await Promise.all(Array.from({ length: 10 }, () => enquire(renter, listingId).expect(200))))
  const ids = new Set(replies.map(({ body }) => body.id))
  expect(ids.size).toBe(1)
  expect(await bodiesSeenBy(landlord, [...ids][0])).toEqual(['Is it free?'])
  expect(await unreadOf(landlord, [...ids][0])).toBe(1)
  await enquire(renter, await insertHome(landlord.id)).expect(200)
  await enquire(renter, await insertHome(landlord.id)).expect(200)
})

describe('answers', () => {
  test.each([
    ['a required question left out', { meet: 'By video' }, 'answers.job'],
    ['a required question answered with spaces', { job: ' \n', meet: 'By video' }, 'answers.job'],
    ['neither yes nor no', { job: 'Nurse', smoke: 'maybe', meet: 'By video' }, 'answers.smoke'],
    ['a right guess at a masked option', { job: 'Nurse', meet: 'Outside 47 Alder Road' }, 'answers.meet'],
    ['a question that was never asked', { job: 'Nurse', meet: 'By video', other: 'x' }, 'answers'],
  ])('%s is refused, and reveals nothing', async (_name, given, field) => {
    const { renter, listingId } = await withQuestions()
    const reply = await enquire(renter, listingId, answers(given)).expect(400)
    expect(Object.keys(reply.body.fields)).toEqual([field])
    expect(reply.text + (await renter.get(`/listings/${listingId}`)).text).not.toMatch(ADDRESS)
  })

  test('keep the words of their questions after the listing is edited', async () => {
    const { landlord, renter, listingId } = await withQuestions()
    const { id } = (await enquire(renter, listingId, answers({ meet: 'outside [hidden]', smoke: ' No', job: 'Nurse' })).expect(200)).body
    await Listing.updateOne({ _id: listingId }, { 'questions': [], 'masked.questions': [] })
    expect((await landlord.get(`/conversations/${id}/messages`)).body.items[0].answers).toEqual([
      { questionId: 'job', question: 'What do you do?', value: 'Nurse' },
      { questionId: 'smoke', question: 'Do you smoke?', value: 'no' },
      { questionId: 'meet', question: 'Meet at [hidden]?', value: 'Outside [hidden]' },
    ])
  })
})

test('your own home, a block either way and a suspended owner all get the one answer', async () => {
  const cases = [
    async ({ landlord }) => landlord,
    async ({ landlord, renter }) => landlord.post('/blocks', { userId: renter.id }).then(() => renter),
    async ({ landlord, renter }) => renter.post('/blocks', { userId: landlord.id }).then(() => renter),
    async ({ landlord, renter }) => User.updateOne({ _id: landlord.id }, { status: 'suspended' }).then(() => renter),
  ]
  await Promise.all(cases.map(async (arrange) => {
    const pair = await strangers(server)
    await enquire(await arrange(pair), pair.listingId).expect(403, { code: 'cannot_contact', message: 'You can\'t contact this landlord.' })
  }))
})

test('only a live home takes enquiries, but a conversation outlives its listing', async () => {
  const { landlord, renter, listingId, id } = await talking(server)
  for (const [status, code] of [['draft', 404], ['let', 409], ['withdrawn', 409], ['hidden', 409]]) {
    expect((await enquire(renter, await insertHome(landlord.id, { status })).expect(code)).text).not.toMatch(ADDRESS)
  }
  await Listing.updateOne({ _id: listingId }, { status: 'let' })
  expect((await enquire(renter, listingId).expect(200)).body).toMatchObject({ id, listing: { available: false, postcode: 'LS6 2QT' } })
  await Listing.updateOne({ _id: listingId }, { status: 'hidden' })
  expect((await renter.get(`/conversations/${id}`).expect(200)).text).not.toMatch(ADDRESS)
})

test('the limit holds under parallel requests, marks the account, and follows the email after closing', async () => {
  const { landlord, renter } = await strangers(server)
  const homes = await Promise.all(Array.from({ length: 12 }, () => insertHome(landlord.id)))
  const replies = await Promise.all(homes.map((id) => enquire(renter, id)))
  const refused = replies.filter(({ status }) => status === 429)
  expect([replies.filter(({ status }) => status === 200).length, refused.length]).toEqual([3, 9])
  expect(refused[0].body.message).toMatch(/^You have sent 3 enquiries in the last hour.* Try again in/)
  expect(refused.map(({ text }) => text).join()).not.toMatch(ADDRESS)
  expect(await EnquiryRefusals.findOne({ userId: renter.id }).lean()).toMatchObject({ count: 9, marked: true })
  await enquire(renter, replies.find(({ status }) => status === 200).body.listingId).expect(200)

  await renter.delete('/account').expect(204)
  await SignInCode.deleteMany()
  await enquire(await server.signIn({ email: renter.email }), homes[0]).expect(429)
})
