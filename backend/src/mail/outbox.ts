// Stands in for a mail server on local runs: each mail is one .eml file.
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { createTransport, type SendMailOptions } from 'nodemailer'
import { settings } from '@/config/settings'
import { Mail, type StoredMail } from '@/models/Mail'

const composer = createTransport({ streamTransport: true, buffer: true })

export const outboxFolder = (): string => path.join(settings.DATA_DIR, 'outbox')

const markOf = (emailKey: string): string => emailKey.slice(0, 16)

export const writeToOutbox = async (mail: StoredMail, options: SendMailOptions): Promise<void> => {
  const { message } = await composer.sendMail(options)
  const name = `${mail._id}-${markOf(mail.emailKey)}.eml`
  const file = path.join(outboxFolder(), name)
  await mkdir(outboxFolder(), { recursive: true, mode: 0o700 })
  // Renamed into place, so that a reader never sees half a mail.
  await writeFile(`${file}.part`, message)
  await rename(`${file}.part`, file)
  // The account may have closed, and emptied the outbox, while this was being written.
  if (!await Mail.exists({ _id: mail._id })) {
    await rm(file, { force: true })
    return
  }
  process.stdout.write(`Mail to ${options.to}: ${options.subject}\n`)
}

/** Deletes one recipient's mails, but for those whose queue id `spare` accepts. */
export const eraseFromOutbox = async (emailKey: string, spare: (mailId: string) => boolean = () => false): Promise<void> => {
  const names = await readdir(outboxFolder()).catch((): string[] => [])
  const theirs = names.filter((name) => name.includes(`-${markOf(emailKey)}.eml`) && !spare(name.slice(0, name.indexOf('-'))))
  await Promise.all(theirs.map((name) => rm(path.join(outboxFolder(), name), { force: true })))
}
