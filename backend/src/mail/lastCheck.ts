import { Readable } from 'node:stream'
import type { Transporter } from 'nodemailer'
import { Mail } from '@/models/Mail'

const ifStillQueued = async function* (mailId: string | undefined, content: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  if (!await Mail.exists({ _id: mailId })) {
    throw new Error('The mail was withdrawn.')
  }
  yield* content
}

/**
 * Has a transport look at the queue once more when the mail server asks for the content, which a slow one may do long after
 * the mail was taken. If its account has closed meanwhile, the connection is dropped and nothing is delivered.
 */
export const withLastCheck = (transport: Transporter): Transporter => transport.use('stream', ({ message, data }, done) => {
  const mailId = /^<(\w+)@/.exec(data.messageId ?? '')?.[1]
  message.processFunc((content) => Readable.from(ifStillQueued(mailId, content), { objectMode: false }))
  done()
})
