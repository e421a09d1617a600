import { randomUUID } from 'node:crypto'
import { insertHome } from '../support/records'

export const enquire = (renter, listingId, more = {}) => renter.post('/conversations', { listingId, body: 'Is it free?', answers: [], clientId: randomUUID(), ...more })

export const say = (sender, id, body, clientId = randomUUID()) => sender.post(`/conversations/${id}/messages`, { body, clientId })

/** The bodies that a user can see, oldest first. */
export const bodiesSeenBy = async (user, id) => (await user.get(`/conversations/${id}/messages?limit=100`).expect(200)).body.items.map(({ body }) => body).reverse()

export const unreadOf = async (user, id) => (await user.get(`/conversations/${id}`).expect(200)).body.unread

/** A landlord with a home, and a renter who has not yet written. */
export const strangers = async (server, homeFields = {}) => {
  const [landlord, renter] = await Promise.all([server.signIn({ displayName: 'Lena Landlord' }), server.signIn({ displayName: 'Ravi Renter' })])
  return { landlord, renter, listingId: await insertHome(landlord.id, homeFields) }
}

/** The same two, with a conversation begun. */
export const talking = async (server, enquiry = {}) => {
  const pair = await strangers(server)
  return { ...pair, id: (await enquire(pair.renter, pair.listingId, enquiry).expect(200)).body.id }
}
