// One walk makes every request as every caller, and keeps all that came back for the sweeps to judge.
import { jest } from '@jest/globals'
import { homePath } from '@latchkey/contract/product'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import { jobs } from '@/jobs'
import { withSharePreview } from '@/services/privacy/sharePreview'
import { setClock } from '../support/server'
import { socketFor } from '../support/socket'
import { requestsFor, ROUTE_KEYS, send } from './requests'
import { CALLERS, settled } from './world'

const BLANK_PAGE = '<html><head><title></title></head><body></body></html>'

/** Calls routes as every caller. `before` runs ahead of each request, and is told its place in the result. */
export const walkRoutes = async (world, snapshot, { keys = ROUTE_KEYS, before = async (_index) => undefined } = {}) => {
  const visits = []
  for (const key of keys) {
    for (const caller of CALLERS) {
      for (const request of await requestsFor(key, world)) {
        await before(visits.length)
        const reply = await send(world.people[caller], request)
        await before(undefined)
        const visit = { ...request, ...reply, caller, changes: [], label: `${key}${request.about ? ` (${request.about})` : ''} as ${caller}` }
        if (request.method !== 'GET' && reply.status < 400) {
          await settled()
          visit.changes = await snapshot.restore()
        }
        visits.push(visit)
      }
    }
    // A refused write is judged with the rest of its route's, which saves reading the database after each.
    visits.at(-1).changesWhenRefused = await snapshot.restore()
  }
  return visits
}

/** What anyone can get outside the API: each home's served page, and its photo in each size. */
export const walkPages = ({ server, homes }) => Promise.all(homes.flatMap(({ state, id, photo }) => [
  withSharePreview(BLANK_PAGE, homePath(id)).then((text) => ({ caller: 'guest', label: `the ${state} home's page`, text })),
  ...[photo.url, cardPhotoUrl(photo.url)].map(async (url) => {
    const response = await fetch(server.url + url)
    return { caller: 'guest', label: `the ${state} home's photo`, headers: [...response.headers], text: Buffer.from(await response.arrayBuffer()).toString('latin1') }
  }),
]))

/** Everyone who may hold a socket listens, and tries to write in every conversation. */
export const walkSockets = async ({ server, people, homes }) => {
  const callers = ['stranger', 'moderator', 'contact', 'owner']
  const sockets = await Promise.all(callers.map((caller) => socketFor(server.url, people[caller])))
  const [, , contact, owner] = sockets
  for (const socket of sockets) {
    for (const { conversationId } of homes.filter((home) => home.conversationId)) {
      await socket.say(conversationId, 'A word over the socket')
    }
  }
  // Events arrive in order, so once this one has, all the others have too.
  await owner.say(homes[0].conversationId, `See you at 47 ${homes[0].street} Road`)
  await contact.hear('message.new', ({ body }) => body.startsWith('See you at'))
  sockets.forEach((socket) => socket.close())
  return sockets.map((socket, index) => ({ caller: callers[index], label: `the ${callers[index]}'s socket`, text: JSON.stringify(socket.frames) }))
}

/** Runs every job as it would run in an hour, when unread messages are due their reminders. */
export const runJobs = async () => {
  setClock(Date.now() + 60 * 60 * 1000)
  try {
    for (const job of jobs) {
      await job.run()
    }
    await settled()
  } finally {
    jest.useRealTimers()
  }
}

/** Mail and logs, where nobody may read an address. */
export const walkTraces = async ({ server }) => [
  ...(await server.outbox()).map((mail) => ({ caller: 'nobody', label: `the mail "${mail.subject}"`, text: [mail.subject, mail.text, mail.html, mail.raw].join('\n') })),
  { caller: 'nobody', label: 'the log', text: server.logs.join('') },
]

/** Each secret that reached someone who may not read it. */
export const leaksIn = (visits, secrets) => visits.flatMap(({ caller, onBehalfOf, makesContact, status, label, headers, text }) => {
  const reader = makesContact && status < 300 ? 'contact' : onBehalfOf ?? caller
  const everything = text + JSON.stringify(headers ?? '')
  return secrets.filter(({ pattern, readers }) => !readers.includes(reader) && pattern.test(everything)).map(({ name }) => `${label} gave ${name}`)
})
