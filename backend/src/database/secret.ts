import { createHmac, createSecretKey, randomBytes, type KeyObject } from 'node:crypto'
import { settings } from '@/config/settings'
import { Setting } from '@/models/Setting'

let secret: string

/** There is no default secret: unless the operator gives one, the first node makes it and the database keeps it. */
export const loadSecret = async (): Promise<void> => {
  secret = settings.SECRET ?? (await Setting.findByIdAndUpdate(
    'secret',
    { $setOnInsert: { value: randomBytes(32).toString('base64url') } },
    { upsert: true, returnDocument: 'after' },
  ).lean().orFail()).value
}

/** A hash that only this installation can make. Each purpose has its own. */
export const keyedHash = (purpose: string, value: string): string => createHmac('sha256', secret).update(`${purpose}\n${value}`).digest('hex')

/** A 256-bit key for one purpose. */
export const keyFor = (purpose: string): KeyObject => createSecretKey(Buffer.from(keyedHash('key', purpose), 'hex'))

/** Stands for an email address wherever the address itself must not be kept. */
export const emailKeyOf = (email: string): string => keyedHash('email', email)
