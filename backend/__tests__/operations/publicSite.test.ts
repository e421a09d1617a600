import getPort from 'get-port'
import supertest from 'supertest'
import { newEmail } from '../support/callers'
import { runCli, spawnServer } from '../support/processes'
import { freshInstall } from '../support/server'
import { startSmtp } from '../support/smtp'
import { eventually } from '../support/waiting'

const PUBLIC_URL = 'https://homes.example'
const FINGERPRINT = Array.from({ length: 32 }, () => 'AB').join(':')
let install, smtp, server, metricsPort

beforeAll(async () => {
  install = await freshInstall()
  smtp = await startSmtp()
  metricsPort = await getPort()
  expect((await runCli(['seed', '--listings', '200'], { ...install.env, LATCHKEY_DEMO: 'true' })).code).toBe(0)
  server = await spawnServer({
    ...install.env,
    ...smtp.env(),
    LATCHKEY_PORT: String(await getPort()),
    LATCHKEY_METRICS_PORT: String(metricsPort),
    LATCHKEY_PUBLIC_URL: PUBLIC_URL,
    LATCHKEY_DEMO: 'true',
    LATCHKEY_TRUSTED_PROXIES: '127.0.0.1',
    LATCHKEY_CODES_PER_HOUR_PER_ADDRESS: '2',
    LATCHKEY_APPLE_TEAM_ID: 'ABCDE12345',
    LATCHKEY_ANDROID_FINGERPRINT: FINGERPRINT,
  })
}, 180_000)

afterAll(async () => {
  await server.stop()
  await Promise.all([smtp.stop(), install.remove()])
})

const askFrom = (forwardedFor, email = newEmail()) => server.guest.post('/auth/code', { email }).set('X-Forwarded-For', forwardedFor)

test('it refuses to start without mail', async () => {
  expect(await runCli(['start'], { ...install.env, LATCHKEY_PUBLIC_URL: PUBLIC_URL })).toEqual({ code: 1, output: expect.stringMatching(/^LATCHKEY_SMTP_URL is needed.*\n$/) })
})

test('it serves none of the demo homes that an earlier run made', async () => {
  expect((await server.guest.get('/listings?q=London&radius=25').expect(200)).body).toMatchObject({ count: 0, items: [] })
  await server.guest.get('/site').expect(200, { publicUrl: PUBLIC_URL, demo: false, mailToOutbox: false, maxPhotoBytes: 25 * 1024 * 1024 })
})

test('it uses HSTS, a content policy of its own host alone, and secure cookies', async () => {
  const email = newEmail()
  await askFrom('203.0.113.1', email).expect(204)
  const code = await eventually(() => smtp.to(email)[0].subject.slice(0, 6))
  const { headers } = await server.guest.post('/auth/verify', { email, code, cookie: true }).set('Origin', PUBLIC_URL).expect(200)
  expect(headers['set-cookie'][0]).toMatch(/^__Host-latchkey=.*HttpOnly; Secure; SameSite=Lax/)
  expect(headers['strict-transport-security']).toContain('max-age=31536000')
  expect(headers['content-security-policy']).toMatch(/^default-src 'self';/)
  expect(headers['content-security-policy']).not.toMatch(/\*|unsafe-eval|script-src/)
  expect(server.output()).not.toContain(code)
})

test('users behind a trusted proxy are counted apart, and cannot choose their own address', async () => {
  const statuses = []
  for (const chain of ['198.51.100.7', '192.0.2.1, 198.51.100.7', '192.0.2.2, 198.51.100.7', '198.51.100.8', '2001:db8::1', '2001:db8::2', '2001:db8::3']) {
    statuses.push((await askFrom(chain)).status)
  }
  expect(statuses).toEqual([204, 204, 429, 204, 204, 204, 429])
})

test('with no trusted proxy, a forwarded address counts for nothing', async () => {
  const direct = await spawnServer({ ...install.env, LATCHKEY_REQUESTS_PER_MINUTE_PER_ADDRESS: '2' })
  const replies = []
  for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) {
    replies.push(await direct.guest.get('/health').set('X-Forwarded-For', address))
  }
  await direct.stop()
  expect(replies.map((reply) => reply.status)).toEqual([200, 200, 429])
  expect(replies[2].body.message).toContain('limit of 2 requests a minute')
})

test('metrics are served on their own port, and not on the public one', async () => {
  await server.guest.get('/ready').expect(200)
  expect((await supertest(`http://127.0.0.1:${metricsPort}`).get('/metrics')).text).toContain('latchkey_request_seconds_count{route="GET /ready",status="200"} 1')
  await server.guest.get('/metrics').expect(404)
})

test('it tells iOS and Android which app may open its links', async () => {
  const read = async (name) => (await supertest(server.url).get(`/.well-known/${name}`).expect(200)).body
  expect((await read('apple-app-site-association')).applinks.details[0]).toMatchObject({ appIDs: ['ABCDE12345.example.latchkey.app'], components: expect.arrayContaining([{ '/': '/homes/*' }]) })
  expect((await read('assetlinks.json'))[0].target.sha256_cert_fingerprints).toEqual([FINGERPRINT])
})
