// Accounts that have used the product, made over HTTP alone so that they serve real processes and browser tests too.
import { randomUUID } from 'node:crypto'
import { newEmail } from '../support/callers'
import { publishHome } from '../support/publishing'

export const enquire = async (renter, home, fields = {}) =>
  (await renter.post('/conversations', { listingId: home.id, body: 'Is it still free?', clientId: randomUUID(), ...fields }).expect(200)).body

export const say = async (caller, conversation, body) =>
  (await caller.post(`/conversations/${conversation.id}/messages`, { body, clientId: randomUUID() }).expect(200)).body

export const report = async (caller, targetType, target, fields = {}) =>
  (await caller.post('/reports', { targetType, targetId: target.id, reason: 'scam', ...fields }).expect(200)).body

/** Two people who stay: a landlord whose home asks a question, and a renter. */
export const neighbours = async (server) => {
  const [landlord, renter] = await Promise.all([server.signIn({ displayName: 'Lena Landlord' }), server.signIn({ displayName: 'Rory Renter' })])
  const home = await publishHome(landlord, { addressFull: '9 Birch Lane, Leeds', questions: [{ text: 'Where do you work?', kind: 'text', options: [], required: false }] })
  return { landlord, renter, home }
}

/** Someone who is both renter and landlord, with `mark` in everything of theirs that closing must erase. */
export const busyUser = async (server, { landlord, renter, home }, mark = 'Quillfeather', frequency = 'weekly') => {
  const user = await server.signIn({ email: newEmail(mark.toLowerCase()), displayName: `Maya ${mark}` })
  const text = {
    title: `Terrace by ${mark}`,
    description: `Let by ${mark}.`,
    inclusions: [`${mark} broadband`],
    features: [`${mark} garden`],
    material: { parking: `${mark} permit` },
    questions: [{ text: `Do you know ${mark}?`, kind: 'choice', options: [`Ask ${mark}`, 'No'], required: false }],
    addressFull: `12 ${mark}ton Road, Leeds`,
    postcode: 'LS6 1AN',
  }
  const own = await publishHome(user, text)
  const draft = await publishHome(user, { ...text, status: 'draft', photos: [] })
  await user.put('/me/push-token', { token: `push-${mark}-${user.id}` }).expect(204)
  await user.put(`/shortlist/${home.id}`).expect(204)
  await user.post('/alerts', { name: `${mark} search`, placeLabel: 'Leeds', lat: 53.8, lng: -1.55, radiusMiles: 5, frequency }).expect(200)
  const asRenter = await enquire(user, home, { answers: [{ questionId: home.questions[0].id, value: `At ${mark} Ltd` }], moveIn: '2031-07-19', householdSize: 3, pets: true })
  const asLandlord = await enquire(renter, own, { answers: [{ questionId: own.questions[0].id, value: 'No' }] })
  await say(user, asLandlord, 'Come and see it on Friday.')
  await renter.put(`/shortlist/${own.id}`).expect(204)
  const ownReport = await report(user, 'listing', home, { details: 'The rent looks wrong.' })
  await user.post('/blocks', { userId: renter.id }).expect(204)
  await landlord.post('/blocks', { userId: user.id }).expect(204)
  await say(user, asRenter, `Nobody but ${mark} ever sees this.`)
  return { ...user, own, draft, asRenter, asLandlord, ownReport }
}
