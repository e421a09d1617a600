import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

/** A real mail server on loopback. Set `refuse` to a function from an address to an SMTP code, or `delayMs` to slow it. */
export const startSmtp = async () => {
  let server
  const smtp = {
    port: 0,
    delayMs: 0,
    refuse: (_address) => undefined,
    /** Every address that it was asked to take. */
    asked: [],
    received: [],
    to: (email) => smtp.received.filter((mail) => mail.to.text === email),
    env: () => ({ LATCHKEY_SMTP_URL: `smtp://127.0.0.1:${smtp.port}`, LATCHKEY_MAIL_FROM: 'Latchkey <mail@example.test>' }),
    stop: () => new Promise((resolve) => server.close(resolve)),
    start: async () => {
      server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 50,
        onRcptTo: async ({ address }, _session, done) => {
          smtp.asked.push(address)
          const responseCode = await smtp.refuse(address)
          done(responseCode && Object.assign(new Error('Refused'), { responseCode }))
        },
        onData: async (stream, _session, done) => {
          const mail = await simpleParser(stream).catch(() => undefined)
          if (!mail) {
            return
          }
          await sleep(smtp.delayMs)
          smtp.received.push(mail)
          done()
        },
      }).on('error', () => undefined)
      const listener = server.listen(smtp.port, '127.0.0.1')
      await once(listener, 'listening')
      smtp.port = listener.address().port
    },
  }
  await smtp.start()
  return smtp
}
