import { User } from '@/models/User'
import { callerAt, newEmail } from '../support/callers'
import { codeBroughtBy } from '../support/outbox'
import { useServer } from '../support/server'

const server = useServer()

const signInFrom = async (email, userAgent) => {
  const code = await codeBroughtBy(server.dataDir, email, () => server.guest.post('/auth/code', { email }).expect(204))
  return callerAt(server.url, (await server.guest.post('/auth/verify', { email, code }).set('User-Agent', userAgent)).body.accessToken)
}

test('each device is named in plain words, newest first, with the caller\'s own marked', async () => {
  const email = newEmail()
  const first = await signInFrom(email, 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:133.0) Gecko/20100101 Firefox/133.0')
  for (const userAgent of ['okhttp/4.12.0', 'Latchkey/1 CFNetwork/3826.500.131 Darwin/24.5.0', '', '<script>alert(1)</script>']) {
    await signInFrom(email, userAgent)
  }
  expect((await first.get('/me/sessions').expect(200)).body.items.map(({ name, current }) => [name, current])).toEqual([
    ['Unknown device', false],
    ['Unknown device', false],
    ['Latchkey app on iPhone or iPad', false],
    ['Latchkey app on Android', false],
    ['Firefox on Windows', true],
  ])
})

test('signing a device out ends it at once with its push token, and only its owner can', async () => {
  const [phone, stranger] = await Promise.all([server.signIn(), server.signIn()])
  const laptop = await server.signIn({ email: phone.email })
  await phone.put('/me/push-token', { token: 'lost-phone' }).expect(204)
  const { id } = (await laptop.get('/me/sessions')).body.items.find(({ current }) => !current)

  await stranger.delete(`/me/sessions/${id}`).expect(404)
  await phone.get('/me').expect(200)
  await laptop.delete(`/me/sessions/${id}`).expect(204)
  await phone.get('/me').expect(401)
  await laptop.get('/me').expect(200)
  expect((await User.findById(phone.id).lean()).pushTokens).toEqual([])
})
