import { jest } from '@jest/globals'
import { layOut, paragraph } from '@/mail/layout'
import { queueMail } from '@/mail/queue'
import { Mail } from '@/models/Mail'
import { newEmail } from '../support/callers'
import { setClock, useServer } from '../support/server'
import { startSmtp } from '../support/smtp'
import { eventually } from '../support/waiting'

const smtp = await startSmtp()
const server = useServer(smtp.env())
afterEach(() => {
  jest.useRealTimers()
  Object.assign(smtp, { delayMs: 0, refuse: () => undefined })
})
afterAll(() => smtp.stop())

const letter = (to, subject = 'Hello') => ({ to, subject, ...layOut(subject, [paragraph(subject)]) })
const drained = () => eventually(async () => expect(await Mail.countDocuments()).toBe(0))

test('a code goes by SMTP with both parts, and leaves nothing in the queue or the outbox', async () => {
  const email = newEmail()
  await server.guest.post('/auth/code', { email }).expect(204)
  await drained()
  const [mail] = smtp.to(email)
  const code = mail.subject.slice(0, 6)
  expect([mail.text, mail.html]).toEqual([expect.stringContaining(code), expect.stringContaining(code)])
  await server.guest.post('/auth/verify', { email, code }).expect(200)
  expect(await server.outbox()).toEqual([])
})

test('while the mail server is away, mail waits unreadable and then goes once', async () => {
  const email = newEmail()
  await smtp.stop()
  await server.guest.post('/auth/code', { email }).expect(204)
  await eventually(async () => expect((await Mail.findOne().lean()).attempts).toBeGreaterThan(1))
  expect(JSON.stringify(await Mail.find().lean())).not.toMatch(/example\.test|sign-in/)
  await smtp.start()
  await drained()
  expect(smtp.to(email)).toHaveLength(1)
})

test('an address refused for good is tried once, and one refused for now is tried again', async () => {
  const [gone, busy] = [newEmail(), newEmail()]
  const tries = (email) => smtp.asked.filter((asked) => asked === email).length
  smtp.refuse = (address) => address === gone ? 550 : tries(busy) === 1 && 451
  await queueMail([letter(gone), letter(busy)])
  await drained()
  expect([tries(gone), smtp.to(gone).length, tries(busy), smtp.to(busy).length]).toEqual([1, 0, 2, 1])
})

test('with a slow mail server, a code goes ahead of a backlog of alerts', async () => {
  const [reader, signer] = [newEmail(), newEmail()]
  smtp.delayMs = 150
  await queueMail(Array.from({ length: 60 }, () => letter(reader)), { priority: 'alert' })
  await queueMail([letter(signer)], { priority: 'code' })
  await drained()
  const order = smtp.received.map((mail) => mail.to.text).filter((to) => [reader, signer].includes(to))
  expect(order).toHaveLength(61)
  expect(order.indexOf(signer)).toBeLessThan(40)
})

test('a code that could not be sent in its ten minutes is never sent', async () => {
  const [late, next] = [newEmail(), newEmail()]
  smtp.refuse = () => 451
  await server.guest.post('/auth/code', { email: late }).expect(204)
  await eventually(() => expect(server.logs.at(-1)).toContain('mail not sent'))
  setClock(Date.now() + 11 * 60_000)
  smtp.refuse = () => undefined
  await queueMail([letter(next)])
  await eventually(() => expect(smtp.to(next)).toHaveLength(1))
  expect(smtp.to(late)).toEqual([])
  await Mail.deleteMany()
})

test('markup and line breaks stay text', async () => {
  const email = newEmail()
  await queueMail([letter(email, '<b>Hi</b>\r\nBcc: other@example.test')])
  await drained()
  const [mail] = smtp.to(email)
  expect(smtp.asked).not.toContain('other@example.test')
  expect(mail.headers.has('bcc')).toBe(false)
  expect(mail.html).toContain('&lt;b&gt;Hi')
})
