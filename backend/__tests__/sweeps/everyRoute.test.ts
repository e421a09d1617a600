import { jest } from '@jest/globals'
import { routes } from '@latchkey/contract/routes/table'
import { logger } from '@/logger'
import { Listing } from '@/models/Listing'
import { controllers } from '@/routes/controllers'
import { useServer } from '../support/server'
import { repeatsIn, scansIn, startProfiler } from './profiler'
import { ROUTE_KEYS } from './requests'
import { takeSnapshot } from './snapshot'
import { leaksIn, runJobs, walkPages, walkRoutes, walkSockets, walkTraces } from './walk'
import { addressSecrets, buildWorld, personalSecrets } from './world'

/** mongos has no profiler. */
const CAN_PROFILE = !process.env.TEST_SHARDED
const describeProfiled = CAN_PROFILE ? describe : describe.skip

const server = useServer()
let world
let snapshot
let visits
let queries
let elsewhere
let traces

beforeAll(async () => {
  world = await buildWorld(server)
  snapshot = await takeSnapshot(server.env.LATCHKEY_DB_URI)
  elsewhere = [...await walkPages(world), ...await walkSockets(world)]
  await runJobs()
  // Closing an account clears its mail from the outbox, so the mail is read before the walk as well as after.
  traces = await walkTraces(world)
  await snapshot.restore()
  const profiler = CAN_PROFILE ? await startProfiler(snapshot.db) : undefined
  visits = await walkRoutes(world, snapshot, { before: profiler?.mark })
  queries = await profiler?.stop()
  traces.push(...await walkTraces(world))
}, 900_000)

afterAll(() => snapshot?.close())

const labels = (found) => [...new Set(found.map(({ label }) => label))]

describe('the walk', () => {
  test('reaches the handler of every route; one that is listed here needs an example in requests.ts', () => {
    const unreached = ROUTE_KEYS.filter((key) => !visits.some((visit) => visit.key === key && visit.status < 300))
    expect(unreached.map((key) => `${key}: ${visits.findLast((visit) => visit.key === key && ![401, 403].includes(visit.status))?.text}`)).toEqual([])
  })

  test('meets no server error', () => {
    expect(labels(visits.filter(({ status }) => status >= 500))).toEqual([])
  })
})

describe('each caller', () => {
  const REFUSED = {
    public: {},
    optional: {},
    account: { guest: 401 },
    member: { guest: 401, suspended: 403 },
    moderator: { guest: 401, suspended: 403, stranger: 403, contact: 403, owner: 403 },
  }

  test('is turned away exactly where the route table says', () => {
    const wrong = visits.filter(({ key, caller, status }) => {
      const refusal = REFUSED[routes[key].access][caller]
      return refusal ? status !== refusal : status === 401
    })
    expect(labels(wrong)).toEqual([])
  })

  test('must be a moderator for anything under /admin', () => {
    expect(ROUTE_KEYS.filter((key) => key.includes(' /admin') && routes[key].access !== 'moderator')).toEqual([])
  })

  test('reads nothing that is private to someone else', () => {
    expect(leaksIn([...visits, ...elsewhere], personalSecrets(world))).toEqual([])
  })

  test('is told that a conversation, alert or session is absent unless it is theirs', () => {
    const prying = visits.filter(({ key, caller }) => / \/(conversations|alerts|me\/sessions)\/:id/.test(key) && routes[key].access !== 'public' && ['stranger', 'moderator'].includes(caller))
    expect(prying.length).toBeGreaterThan(0)
    expect(labels(prying.filter(({ status }) => status !== 404))).toEqual([])
  })

  /** Counters are no one's records, and a write that concerns another user raises one on theirs. */
  const isRealChange = ({ collection, before, after }) =>
    !['rateCounters', 'signInCodes'].includes(collection) && JSON.stringify({ ...before, writes: 0 }) !== JSON.stringify({ ...after, writes: 0 })

  test('changes only records that they are part of', () => {
    const trespasses = visits.filter(({ key }) => routes[key].access !== 'moderator' && key !== 'POST /auth/refresh').flatMap(({ caller, onBehalfOf, label, changes }) => {
      const { id } = world.people[onBehalfOf ?? caller]
      const own = [id, ...changes.filter(({ before }) => JSON.stringify(before).includes(id)).map(({ before }) => String(before._id))]
      return changes.filter(isRealChange).filter(({ before }) => !own.some((ownId) => ownId && JSON.stringify(before).includes(ownId))).map(({ collection }) => `${label} changed ${collection}`)
    })
    expect([...new Set(trespasses)]).toEqual([])
  })

  test('changes nothing by reading, or by being refused', () => {
    expect(visits.flatMap(({ key, changesWhenRefused = [] }) => changesWhenRefused.filter(isRealChange).map(({ collection }) => `${key} changed ${collection}`))).toEqual([])
  })
})

describe('a marked address', () => {
  const holdsAddress = ({ text }) => addressSecrets(world).some(({ pattern }) => pattern.test(text))

  test('reaches nobody through a route, a page, a photo or a socket, unless they are entitled to it', () => {
    expect(leaksIn([...visits, ...elsewhere], addressSecrets(world))).toEqual([])
  })

  test('does reach those who are entitled to it', () => {
    const reached = (caller, pattern) => visits.some((visit) => visit.caller === caller && pattern.test(visit.text))
    expect(addressSecrets(world).flatMap(({ name, pattern, readers }) => readers.filter((caller) => !reached(caller, pattern)).map((caller) => `${caller}: ${name}`))).toEqual([])
  })

  test('is never in a reply that may be stored', () => {
    expect(labels(visits.filter(holdsAddress).filter(({ headers }) => headers['cache-control'] !== 'no-store'))).toEqual([])
  })

  test('is in no mail and no log line', () => {
    expect(traces.filter(({ text }) => text.includes(`/homes/${world.live.id}`)).length).toBeGreaterThan(0)
    expect(leaksIn(traces, addressSecrets(world))).toEqual([])
  })

  test('nor is an email, a token or a code logged', async () => {
    const codes = (await server.outbox()).flatMap(({ subject }) => /^\d{6}/.exec(subject) ?? [])
    const secrets = [...personalSecrets(world), { name: 'a code', pattern: new RegExp(`\\b(${codes.join('|')})\\b`), readers: [] }]
    expect(server.logs.length).toBeGreaterThan(visits.length)
    expect(leaksIn(traces.filter(({ label }) => label === 'the log'), secrets)).toEqual([])
  })
})

describe('the sweep catches a leak that is put in', () => {
  afterEach(async () => {
    jest.restoreAllMocks()
    await snapshot.restore()
  })
  const sweep = async (key) => leaksIn(await walkRoutes(world, snapshot, { keys: [key] }), addressSecrets(world))

  test('a handler\'s header', async () => {
    jest.spyOn(controllers, 'GET /shortlist').mockImplementation(async ({ response }) => {
      response.set('X-Debug', (await Listing.findById(world.live.id)).postcode)
      return { items: [], nextCursor: null }
    })
    expect(await sweep('GET /shortlist')).toContain('GET /shortlist as stranger gave the live home\'s postcode')
  })

  test('a title that missed the masker, in search and in the share preview', async () => {
    await Listing.updateOne({ _id: world.live.id }, { 'masked.title': `47 ${world.live.street} Road` })
    expect(leaksIn(await walkPages(world), addressSecrets(world))).toEqual(['the live home\'s page gave the live home\'s street'])
    expect(await sweep('GET /listings')).toContain('GET /listings as guest gave the live home\'s street')
  })

  test('a log line', async () => {
    logger.info('saved', { postcode: `LS6 ${world.live.inward}` })
    expect(leaksIn(await walkTraces(world), addressSecrets(world))).toEqual(['the log gave the live home\'s postcode'])
  })
})

describeProfiled('MongoDB\'s profiler', () => {
  const profile = async (keys) => {
    const profiler = await startProfiler(snapshot.db)
    const walked = await walkRoutes(world, snapshot, { keys, before: profiler.mark })
    return [await profiler.stop(), walked]
  }

  /** Background work or a retried transaction can fall within a request by chance. A route's own fault shows every time. */
  const everyTime = async (faultsIn, firstWalk) => {
    let faults = faultsIn(...firstWalk)
    for (let walks = 1; walks < 3 && faults.length > 0; walks++) {
      const again = faultsIn(...await profile(ROUTE_KEYS.filter((key) => faults.some((fault) => fault.startsWith(`${key}: `)))))
      faults = faults.filter((fault) => again.includes(fault))
    }
    return faults
  }

  test('finds no request that scans a collection', async () => {
    expect(await everyTime(scansIn, [queries, visits])).toEqual([])
  })

  test('finds no request that queries once for each row', async () => {
    expect(await everyTime(repeatsIn, [queries, visits])).toEqual([])
  })

  test('does find both when they are put in', async () => {
    jest.spyOn(controllers, 'GET /shortlist').mockImplementation(async () => {
      await Listing.find({ deposit: 1 })
      for (const { _id } of await Listing.find({ bedrooms: 2 }).sort({ _id: 1 })) {
        await Listing.findById(_id)
      }
      return { items: [], nextCursor: null }
    })
    const walk = await profile(['GET /shortlist'])
    expect(await everyTime(scansIn, walk)).toEqual(['GET /shortlist: query listings {"deposit":"?"}', 'GET /shortlist: query listings {"bedrooms":"?"}'])
    expect(await everyTime(repeatsIn, walk)).toEqual(['GET /shortlist: query listings {"_id":"?"}'])
  })
})
