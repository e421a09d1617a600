import { sendInstantAlerts } from '@/services/alerts/runs'
import { insertNewHome, leedsAlert, runAlerts } from '../support/alerts'
import { callerAt, newEmail } from '../support/callers'
import { useServer } from '../support/server'
import { startSmtp } from '../support/smtp'
import { eventually } from '../support/waiting'
import { erasingDone } from './traces'

let smtp
const server = useServer(async () => (smtp = await startSmtp()).env())
afterAll(() => smtp.stop())

const signIn = async () => {
  const email = newEmail()
  await server.guest.post('/auth/code', { email }).expect(204)
  const code = await eventually(() => smtp.to(email)[0].subject.slice(0, 6))
  const { accessToken, user } = (await server.guest.post('/auth/verify', { email, code }).expect(200)).body
  return { ...callerAt(server.url, accessToken), ...user }
}

/** Gives a user an alert mail that the mail server answers with `answer`, closes their account, and gives what reached them after their code. */
const closeWithMailWaiting = async (answer, release = () => undefined) => {
  const [user, landlord] = [await signIn(), await signIn()]
  await user.post('/alerts', leedsAlert()).expect(200)
  await insertNewHome(landlord.id)
  smtp.asked.length = 0
  smtp.refuse = answer
  await sendInstantAlerts()
  await eventually(() => expect(smtp.asked).toContain(user.email))

  await user.delete('/account').expect(204)
  smtp.refuse = () => undefined
  release()
  await erasingDone()
  await insertNewHome(landlord.id)
  await runAlerts()
  return () => smtp.to(user.email).slice(1).map(({ subject }) => subject)
}

test('an alert queued before the closing is never sent, and nor is a later one', async () => {
  const received = await closeWithMailWaiting(() => 451)
  expect(received()).toEqual(['Your Latchkey account is closed'])
})

test('a mail that a slow mail server has already been offered is withdrawn', async () => {
  let release
  const slow = new Promise((resolve) => release = resolve)
  const failures = () => server.logs.filter((line) => line.includes('ESTREAM'))
  const received = await closeWithMailWaiting(() => slow, release)
  await eventually(() => expect(failures()).toHaveLength(1))
  expect(received()).toEqual(['Your Latchkey account is closed'])
})
