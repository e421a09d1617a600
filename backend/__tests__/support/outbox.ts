import { readdir, readFile } from 'node:fs/promises'
import path from 'node:path'
import { simpleParser } from 'mailparser'
import { eventually } from './waiting'

const parsed = new Map()

/** The mails in a data folder's outbox, oldest first, or just those to one address. */
export const readOutbox = async (dataDir, to?) => {
  const folder = path.join(dataDir, 'outbox')
  const files = (await readdir(folder).catch(() => [])).filter((name) => name.endsWith('.eml')).sort().map((name) => path.join(folder, name))
  for (const file of files.filter((file) => !parsed.has(file))) {
    await readFile(file).then(async (raw) => parsed.set(file, { ...await simpleParser(raw), raw: raw.toString() }), () => undefined)
  }
  return files.flatMap((file) => parsed.get(file) ?? []).filter((mail) => !to || mail.to.text === to.trim().toLowerCase())
}

/** Runs `ask`, and gives the sign-in code that it brings to an address. */
export const codeBroughtBy = async (dataDir, email, ask) => {
  const before = new Set((await readOutbox(dataDir, email)).map((mail) => mail.messageId))
  await ask()
  return eventually(async () => {
    const mail = (await readOutbox(dataDir, email)).find(({ messageId, subject }) => !before.has(messageId) && /^\d{6} /.test(subject))
    if (!mail) {
      throw new Error(`No code has reached ${email}.`)
    }
    return mail.subject.slice(0, 6)
  })
}
