import path from 'node:path'
import * as z from 'zod'
import { DEFAULT_APP_ID, PRODUCT_NAME } from '@latchkey/contract/product'
import { checkInput } from '@latchkey/contract/schemas/checkInput'
import { OperatorError } from '@/errors'

const KB = 1024
const MB = 1024 * KB

const whole = (fallback: number, least: number = 1, most: number = Number.MAX_SAFE_INTEGER): z.ZodType<number> =>
  z.coerce.number().pipe(z.int().min(least).max(most)).default(fallback)

const url = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> => z.url({ protocol, error: `This must be a URL like ${example}.` }).optional()

/** Every setting, less its `LATCHKEY_` prefix. docs/settings.md explains each. */
export const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(4000, 0, 65_535),
  PUBLIC_URL: url(/^https?$/, 'https://homes.example')
    .refine((value) => !value || !URL.canParse(value) || new URL(value).pathname === '/', 'This must have no path.'),
  OPERATOR: z.string().max(300).optional(),
  LOCAL_URL: url(/^http$/, 'http://192.168.1.20:4000'),
  DATA_DIR: z.string().default('./data'),
  DB_URI: z.string().regex(/^mongodb(\+srv)?:\/\/./, 'This must start with mongodb:// or mongodb+srv://.').optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example'),
  MAIL_FROM: z.string().includes('@', { error: 'This must hold an email address.' }).optional(),
  DEMO: z.stringbool({ error: 'This must be true or false.' }).optional(),
  SECRET: z.string().min(32).optional(),
  TRUSTED_PROXIES: z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], 'This must be an address, a range or "loopback".'))).default([]),
  METRICS_PORT: z.coerce.number().pipe(z.int().min(1).max(65_535)).optional(),
  APP_ID: z.string().regex(/^[\w.-]+$/, 'This must be like com.example.homes.').default(DEFAULT_APP_ID),
  APPLE_TEAM_ID: z.string().regex(/^[A-Z0-9]{10}$/, 'This must be ten capital letters and digits.').optional(),
  ANDROID_FINGERPRINT: z.string().toUpperCase().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'This must be a SHA-256 fingerprint, like AB:CD:….').optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http']).default('info'),
  MAX_BODY_BYTES: whole(256 * KB),
  MAX_FRAME_BYTES: whole(16 * KB),
  MAX_PHOTO_BYTES: whole(25 * MB),
  MAX_PHOTO_MEGAPIXELS: whole(64),
  PHOTOS_PER_DAY: whole(1_000),
  LISTINGS_PER_DAY: whole(200),
  ENQUIRIES_PER_HOUR: whole(20),
  ENQUIRIES_PER_DAY: whole(60),
  ENQUIRIES_PER_HOUR_PER_ADDRESS: whole(200),
  MESSAGES_PER_MINUTE: whole(120),
  CODES_PER_HOUR_PER_ADDRESS: whole(300),
  REQUESTS_PER_MINUTE_PER_ADDRESS: whole(3_000),
})

const PREFIX = 'LATCHKEY_'

type Given = z.output<typeof settingsSchema>
export type Settings = Given & { DEMO: boolean, MAIL_FROM: string }

const readSettings = (environment: Record<string, string | undefined>): Settings => {
  const given = Object.entries(environment)
    .filter(([name, value]) => name.startsWith(PREFIX) && value?.trim())
    .map(([name, value]) => [name.slice(PREFIX.length), value?.trim()])
  const checked = checkInput(settingsSchema, Object.fromEntries(given))
  if (!checked.ok) {
    throw new OperatorError(Object.entries(checked.fields).map(([name, fault]) => `${PREFIX}${name.split('.')[0]} is wrong. ${fault}`).join(' '))
  }
  const { value } = checked
  if (value.SMTP_URL && !value.MAIL_FROM) {
    throw new OperatorError(`${PREFIX}MAIL_FROM is needed with ${PREFIX}SMTP_URL.`)
  }
  return {
    ...value,
    DATA_DIR: path.resolve(value.DATA_DIR),
    DEMO: !value.PUBLIC_URL && (value.DEMO ?? !value.DB_URI),
    MAIL_FROM: value.MAIL_FROM ?? `${PRODUCT_NAME} <no-reply@latchkey.invalid>`,
  }
}

/** The settings in force. Read them when they are needed, not when a module loads. */
export let settings: Settings = readSettings({})

/** Checks the environment and puts it in force. A bad value throws, and is named. */
export const applySettings = (environment: Record<string, string | undefined>): void => {
  settings = readSettings(environment)
}

/** Where this process answers on its own machine. */
export const listeningUrl = (): string => {
  const host = ['0.0.0.0', '::'].includes(settings.HOST) ? '127.0.0.1' : settings.HOST
  return `http://${host.includes(':') ? `[${host}]` : host}:${settings.PORT}`
}

/** The base of every link in mail and shares. It never comes from a request's headers. */
export const publicUrl = (): string => new URL(settings.PUBLIC_URL ?? settings.LOCAL_URL ?? listeningUrl()).origin

export const servesHttps = (): boolean => publicUrl().startsWith('https:')
