import supertest from 'supertest'
import { parseSearchParams } from '@latchkey/contract/rules/searchPath'
import { Mail } from '@/models/Mail'
import { sendInstantAlerts } from '@/services/alerts/runs'
import { homesIn, isAlertMail, leedsAlert, mailSettled, runAlerts } from '../support/alerts'
import { callerAt, newEmail } from '../support/callers'
import { spawnServer } from '../support/processes'
import { publishHome } from '../support/publishing'
import { useServer } from '../support/server'
import { startSmtp } from '../support/smtp'
import { eventually } from '../support/waiting'

let smtp
let landlord
const server = useServer(async () => (smtp = await startSmtp()).env())

const signIn = async () => {
  const email = newEmail()
  await server.guest.post('/auth/code', { email }).expect(204)
  const code = await eventually(() => smtp.to(email)[0].subject.slice(0, 6))
  const { accessToken } = (await server.guest.post('/auth/verify', { email, code }).expect(200)).body
  return { ...callerAt(server.url, accessToken), email }
}
const watcher = async (fields?) => {
  const renter = await signIn()
  const { body: alert } = await renter.post('/alerts', leedsAlert(fields)).expect(200)
  return { ...renter, alert, mails: () => smtp.to(renter.email).filter(isAlertMail) }
}

beforeAll(async () => {
  landlord = await signIn()
  await landlord.patch('/me', { displayName: 'Lee' }).expect(200)
})
afterAll(() => smtp.stop())

test('a mail shows photo, rent and area, links to the home and the same search, and holds no address', async () => {
  const renter = await watcher({ radiusMiles: 10, filters: { maxRent: 150_000 }, sort: 'priceAsc' })
  const home = await publishHome(landlord, { title: 'Terrace at 47 Alder Road, LS6 2QT' })
  await runAlerts()
  const [mail] = renter.mails()
  for (const part of [mail.text, mail.html]) {
    for (const words of ['£1,300 a month', '£300 a week', home.approxArea, `${server.url}/homes/${home.id}`]) {
      expect(part).toContain(words)
    }
    expect(part).not.toMatch(/alder|2QT/i)
  }
  await supertest(/<img src="([^"]+)"/.exec(mail.html)[1]).get('').expect(200).expect('Content-Type', /image/).expect('Cross-Origin-Resource-Policy', 'cross-origin')
  const seeAll = new URL(/See all: (\S+)/.exec(mail.text)[1])
  expect(renter.alert).toMatchObject(parseSearchParams(Object.fromEntries(seeAll.searchParams)))
})

test('markup and line breaks in a name or title stay text', async () => {
  const renter = await watcher({ name: '<b>A</b>\r\nBcc: x@example.test', placeLabel: '<i>Here</i>' })
  await publishHome(landlord, { title: '<img src=x onerror=alert(1)>\nFlat' })
  await runAlerts()
  const [mail] = renter.mails()
  expect(mail.subject).toBe('1 new home for <b>A</b> Bcc: x@example.test')
  expect([mail.bcc, smtp.asked.includes('x@example.test')]).toEqual([undefined, false])
  expect(mail.html).toContain('&lt;img src=x onerror=alert(1)&gt; Flat')
  const page = await supertest(mail.headers.get('list').unsubscribe.url).get('').expect(200)
  for (const source of [mail.html, page.text]) {
    expect(source).toContain('&lt;b&gt;A&lt;/b&gt;')
    expect(source).not.toMatch(/<b>A|<i>|<img src=x/)
  }
})

test('unsubscribing: GET and HEAD change nothing, and POST needs no sign-in and can be repeated', async () => {
  const renter = await watcher()
  await publishHome(landlord)
  await runAlerts()
  const [mail] = renter.mails()
  const { url } = mail.headers.get('list').unsubscribe
  expect(mail.headerLines.map(({ line }) => line)).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click')
  expect(mail.text).toContain(url)
  const isOn = async () => (await renter.get('/alerts')).body.items[0].active

  await supertest(url).get('').expect(200, /<form method="post">/)
  await supertest(url).head('').expect(200)
  for (const wrong of [url.slice(0, -1), `${url.slice(0, -1)}é`, url.replace(/\?.*/, '')]) {
    await supertest(wrong).post('').expect(404, /This link is incomplete/)
  }
  expect(await isOn()).toBe(true)
  await supertest(url).post('').type('form').send('List-Unsubscribe=One-Click').expect(200, /This alert is off/)
  await supertest(url).post('').field('List-Unsubscribe', 'One-Click').expect(200, /This alert is off/)
  expect(await isOn()).toBe(false)

  await publishHome(landlord)
  await runAlerts()
  expect(renter.mails()).toHaveLength(1)
  await renter.delete(`/alerts/${renter.alert.id}`).expect(204)
  await supertest(url).post('').expect(200, /has been deleted/)
})

test('Acceptance check 12: after closing, no alert mail arrives, not even mail that was waiting for the mail server', async () => {
  const [leaver, stayer] = [await watcher(), await watcher()]
  await smtp.stop()
  const first = await publishHome(landlord)
  await sendInstantAlerts()
  await eventually(async () => expect(await Mail.exists({ attempts: { $gt: 0 } })).not.toBeNull())
  await leaver.delete('/account').expect(204)
  await smtp.start()
  await mailSettled()
  const second = await publishHome(landlord)
  await runAlerts()
  expect(stayer.mails().map(homesIn)).toEqual([[first.id], [second.id]])
  expect(leaver.mails()).toEqual([])
})

test('Acceptance check 8: two nodes, on their own schedule, mail a matching home once', async () => {
  const renter = await watcher()
  const home = await publishHome(landlord)
  const nodes = await Promise.all([spawnServer(server.env), spawnServer(server.env)])
  try {
    await eventually(() => expect(renter.mails()).toHaveLength(1), 60_000)
  } finally {
    await Promise.all(nodes.map((node) => node.stop()))
  }
  await runAlerts()
  expect(renter.mails().map(homesIn)).toEqual([[home.id]])
}, 240_000)
