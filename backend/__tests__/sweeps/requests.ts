// Valid requests for every route in the table. A route with no example below is called with its ids alone.
import { randomUUID } from 'node:crypto'
import { splitRoute } from '@latchkey/contract/routes/splitRoute'
import { routes } from '@latchkey/contract/routes/table'
import { leedsAlert } from '../support/alerts'
import { newEmail } from '../support/callers'
import { codeBroughtBy } from '../support/outbox'
import { homeFields, picture } from '../support/publishing'

export const ROUTE_KEYS = Object.keys(routes)

const OTHER_HOME = { addressFull: '5 Other Street, Leeds', postcode: 'LS6 1AN', status: 'draft' }
const SEARCHES = [{ q: 'Leeds', radius: 5 }, { lat: 53.8213, lng: -1.5781, radius: 0 }]

const eachHome = (make) => ({ homes }) => homes.map((home) => ({ about: home.state, ...make(home) }))

const freshCode = async ({ server }) => {
  const email = newEmail()
  return { email, code: await codeBroughtBy(server.dataDir, email, () => server.guest.post('/auth/code', { email }).expect(204)) }
}

/**
 * Each gives the inputs to try: any of `params`, `query` and `body`. It is called afresh for each caller.
 * `onBehalfOf` marks a request that carries someone's own key, and `makesContact` one that earns the address if it succeeds.
 */
const EXAMPLES = {
  'POST /auth/code': () => [{ body: { email: newEmail() } }],
  'POST /auth/verify': async (world) => [{ body: await freshCode(world) }],
  'POST /auth/refresh': ({ crowd }) => [{ body: { refreshToken: crowd[0].refreshToken } }],
  'PATCH /me': () => [{ body: { displayName: 'A new name' } }],
  'PUT /me/push-token': () => [{ body: { token: 'another-token' } }],
  'GET /places': () => [{ query: { q: 'Headingley' } }],
  'GET /map/names/:z/:x/:y': () => [{ params: { z: 7, x: 62, y: 41 } }],
  'GET /map/tiles/:z/:x/:y': () => [{ params: { z: 7, x: 62, y: 41 } }],
  'GET /listings': () => SEARCHES.map((query) => ({ query })),
  'GET /listings/pins': () => SEARCHES.map((query) => ({ query })),
  'GET /listings/:id': () => [{}, { query: { as: 'stranger' } }],
  'POST /listings': () => [{ body: homeFields(OTHER_HOME) }],
  'POST /listings/locate': () => [{ body: { postcode: OTHER_HOME.postcode } }],
  'POST /listings/preview': eachHome(({ id }) => ({ body: homeFields({ ...OTHER_HOME, id }) })),
  'PATCH /listings/:id': () => [{ body: { rentPcm: 140_000 } }],
  'POST /conversations': eachHome(({ id, state }) => ({ body: { listingId: id, body: 'Hello', clientId: randomUUID() }, makesContact: state === 'live' })),
  'GET /conversations': ({ live }) => [{}, { query: { listingId: live.id } }],
  'POST /conversations/:id/messages': () => [{ body: { body: 'Hello again', clientId: randomUUID() } }],
  'POST /alerts': () => [{ body: leedsAlert() }],
  'PATCH /alerts/:id': () => [{ body: { frequency: 'daily' } }],
  'GET /alerts/:id/unsubscribe': ({ unsubscribeToken }) => [{ query: { token: unsubscribeToken }, onBehalfOf: 'contact' }, { query: { token: 'guessed' } }],
  'POST /alerts/:id/unsubscribe': (world) => EXAMPLES['GET /alerts/:id/unsubscribe'](world),
  'POST /blocks': ({ people }) => [{ body: { userId: people.owner.id } }],
  'POST /reports': ({ homes }) => homes.flatMap(({ state, id, conversationId = id }) => [
    { about: state, body: { targetType: 'listing', targetId: id, reason: 'scam' } },
    { about: state, body: { targetType: 'conversation', targetId: conversationId, reason: 'scam' } },
  ]),
  'PATCH /admin/reports/:id': () => [{ body: { status: 'reviewing', reason: 'Looking into it' } }],
  'POST /admin/accounts/find': ({ people }) => [{ body: { email: people.owner.email } }],
  ...Object.fromEntries(['listings/:id/hide', 'listings/:id/restore', 'accounts/:ref/suspend', 'accounts/:ref/reinstate', 'accounts/:ref/clear-mark']
    .map((action) => [`POST /admin/${action}`, () => [{ body: { reason: 'A good reason' } }]])),
}

const idsOfHomes = (idsOf) => ({ homes }) => homes.flatMap((home) => [idsOf(home) ?? []].flat().map((id) => ({ id, about: home.state })))

/** The records that an id may stand for, by the word before it in the path. */
const RECORDS = {
  listings: idsOfHomes((home) => home.id),
  shortlist: idsOfHomes((home) => home.id),
  conversations: idsOfHomes((home) => home.conversationId),
  reports: idsOfHomes((home) => home.reportIds),
  alerts: ({ alert }) => [{ id: alert.id }],
  sessions: ({ session }) => [{ id: session.id }],
  blocks: ({ crowd }) => [{ id: crowd[0].id }],
  accounts: ({ people }) => ['owner', 'contact', 'suspended', 'leaver'].map((name) => ({ id: people[name].id, about: name })),
}

const everyRecord = (world) => Object.values(RECORDS).flatMap((records) => records(world))

/** The requests to make of one route: each example, for each record that its path could name. */
export const requestsFor = async (key, world) => {
  const { method, path } = splitRoute(key)
  const [, resource, idName] = /([\w-]+)\/:(id|ref|\w+Id)\b/.exec(path) ?? []
  const records = idName ? (RECORDS[resource] ?? everyRecord)(world) : [{}]
  const examples = await EXAMPLES[key]?.(world) ?? [{}]
  const upload = routes[key].upload && { field: routes[key].upload, bytes: await picture().jpeg().toBuffer() }
  return records.flatMap(({ id, about }) => examples.map((example) => ({
    key,
    method,
    about,
    upload,
    body: routes[key].body && {},
    ...example,
    params: { ...idName && { [idName]: id }, ...example.params },
  })))
}

const asText = (response, done) => {
  const chunks = []
  response.on('data', (chunk) => chunks.push(chunk)).on('end', () => done(null, Buffer.concat(chunks).toString()))
}

/** Makes a request, and gives its status, headers and body as text, whatever its type. */
export const send = async (caller, { key, method, params, query, body, upload }) => {
  const path = splitRoute(key).path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]))
  const request = caller[method.toLowerCase()](path).query(query ?? {}).buffer(true).parse(asText)
  if (upload) {
    request.attach(upload.field, upload.bytes, 'room.jpg')
  } else if (body !== undefined) {
    request.type('json').send(typeof body === 'string' ? body : JSON.stringify(body))
  }
  const { status, headers, body: text } = await request
  return { status, headers, text: typeof text === 'string' ? text : '' }
}
