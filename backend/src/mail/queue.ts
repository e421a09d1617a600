import { addDays } from 'date-fns'
import { CompactEncrypt, compactDecrypt } from 'jose'
import { RETENTION } from '@latchkey/contract/rules/retention'
import { emailKeyOf, keyFor } from '@/database/secret'
import { Mail, type StoredMail } from '@/models/Mail'

export interface Letter {
  to: string
  subject: string
  text: string
  html: string
  headers?: Record<string, string>
}

/** Sign-in codes go first, then notices, instant alerts, and daily and weekly ones. */
export const PRIORITY = { code: 0, notice: 1, alert: 2, digest: 3 } as const

export interface Posting { priority?: keyof typeof PRIORITY, expiresAt?: Date }

const seal = (letter: Letter): Promise<string> =>
  new CompactEncrypt(Buffer.from(JSON.stringify(letter))).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(keyFor('mail'))

export const unseal = async (mail: StoredMail): Promise<Letter> =>
  JSON.parse(Buffer.from((await compactDecrypt(mail.sealed, keyFor('mail'))).plaintext).toString())

/** Queues letters durably. Inside a transaction, they go only if it commits. */
export const queueMail = async (letters: Letter[], { priority = 'notice', expiresAt = addDays(new Date(), RETENTION.unsentMailDays) }: Posting = {}): Promise<void> => {
  await Mail.insertMany(await Promise.all(letters.map(async (letter) => ({
    emailKey: emailKeyOf(letter.to),
    sealed: await seal(letter),
    priority: PRIORITY[priority],
    expiresAt,
  }))))
}
