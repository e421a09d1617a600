import { readFile } from 'node:fs/promises'
import { applySettings, publicUrl, settings, settingsSchema } from '@/config/settings'

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PORT', '40.5'],
  ['PUBLIC_URL', 'homes.example'],
  ['PUBLIC_URL', 'https://homes.example/rent'],
  ['DB_URI', 'localhost'],
  ['SMTP_URL', 'https://mail.example'],
  ['DEMO', 'perhaps'],
  ['SECRET', 'short'],
  ['TRUSTED_PROXIES', 'loopback, all'],
  ['MAX_BODY_BYTES', '0'],
])('a bad %s (%s) is named', (name, value) => {
  expect(() => applySettings({ [`LATCHKEY_${name}`]: value })).toThrow(`LATCHKEY_${name} is wrong.`)
})

test('a mail server needs a sender', () => {
  expect(() => applySettings({ LATCHKEY_SMTP_URL: 'smtp://mail.example' })).toThrow('LATCHKEY_MAIL_FROM')
})

test('blanks, spaces and letter case read as people type them', () => {
  applySettings({ LATCHKEY_PORT: ' 5000 ', LATCHKEY_DB_URI: '', LATCHKEY_DEMO: 'FALSE', LATCHKEY_PUBLIC_URL: 'https://Homes.Example/' })
  expect(settings).toMatchObject({ PORT: 5000, DEMO: false })
  expect(publicUrl()).toBe('https://homes.example')
})

test.each([
  [{}, true],
  [{ LATCHKEY_DB_URI: 'mongodb://db' }, false],
  [{ LATCHKEY_DB_URI: 'mongodb://db', LATCHKEY_DEMO: 'true' }, true],
  [{ LATCHKEY_LOCAL_URL: 'http://192.168.1.20:4000' }, true],
  [{ LATCHKEY_PUBLIC_URL: 'https://homes.example', LATCHKEY_DEMO: 'true' }, false],
])('with %j, demo data is served: %s', (environment, demo) => {
  applySettings(environment)
  expect(settings.DEMO).toBe(demo)
})

test('the manual explains every setting', async () => {
  const manual = await readFile(new URL('../../../docs/settings.md', import.meta.url), 'utf8')
  expect(Object.keys(settingsSchema.shape).filter((name) => !manual.includes(`\`LATCHKEY_${name}\``))).toEqual([])
})
