import { addSeconds } from 'date-fns'
import { createTransport, type SendMailOptions, type Transporter } from 'nodemailer'
import { publicUrl, settings } from '@/config/settings'
import { describeError, logger } from '@/logger'
import { Mail, type StoredMail } from '@/models/Mail'
import { withLastCheck } from './lastCheck'
import { writeToOutbox } from './outbox'
import { PRIORITY, unseal } from './queue'

const POLL_MS = 500
const SENDERS = 4
const SMTP_TIMEOUT_MS = 20_000
/** Longer than any one attempt, so that two nodes never send the same mail. */
const LEASE_SECONDS = 120
const LONGEST_RETRY_SECONDS = 120

let smtp: Transporter | undefined
let running = false
const senders = new Set<Promise<void>>()

const takeNext = (): Promise<StoredMail | null> => {
  const now = new Date()
  return Mail.findOneAndUpdate(
    { priority: { $in: Object.values(PRIORITY) }, dueAt: { $lte: now }, expiresAt: { $gt: now } },
    { dueAt: addSeconds(now, LEASE_SECONDS), $inc: { attempts: 1 } },
    { sort: { priority: 1, dueAt: 1 }, returnDocument: 'after' },
  ).lean()
}

/** The mail server will never take this recipient or message. A refused login or sender is the operator's to fix, so that waits. */
const isRefusedForGood = (error: unknown): boolean => {
  const { responseCode = 0, command = '' } = error as { responseCode?: number, command?: string }
  return responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command)
}

/** @returns false if the mail server seems to be away. */
const deliver = async (mail: StoredMail): Promise<boolean> => {
  try {
    // The id stays the same on a retry, so that mail clients can drop a second copy.
    const messageId = `<${mail._id}@${new URL(publicUrl()).hostname}>`
    const options: SendMailOptions = { ...await unseal(mail), from: settings.MAIL_FROM, messageId }
    await (smtp ? smtp.sendMail(options) : writeToOutbox(mail, options))
  } catch (error) {
    logger.warn('mail not sent', { mailId: mail._id, attempts: mail.attempts, ...describeError(error), frames: undefined })
    if (!isRefusedForGood(error)) {
      await Mail.updateOne({ _id: mail._id }, { dueAt: addSeconds(new Date(), Math.min(2 ** (mail.attempts - 1), LONGEST_RETRY_SECONDS)) })
      return false
    }
  }
  await Mail.deleteOne({ _id: mail._id })
  return true
}

const sendWhileDue = async (): Promise<void> => {
  while (running) {
    const mail = await takeNext()
    if (!mail) {
      return
    }
    sendDueMail()
    if (!await deliver(mail)) {
      return
    }
  }
}

/** Looks at the queue now, where waiting for the next poll would be felt. */
export const sendDueMail = (): void => {
  if (running && senders.size < SENDERS) {
    const sender: Promise<void> = sendWhileDue()
      .catch((error: unknown) => void logger.warn('mail queue unreachable', describeError(error)))
      .finally(() => senders.delete(sender))
    senders.add(sender)
  }
}

/** Sends queued mail until the returned function is called. */
export const startMailDelivery = (): (() => Promise<void>) => {
  smtp = settings.SMTP_URL === undefined
    ? undefined
    : withLastCheck(createTransport({ url: settings.SMTP_URL, pool: true, maxConnections: SENDERS, connectionTimeout: SMTP_TIMEOUT_MS, greetingTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS }))
  running = true
  const poll = setInterval(sendDueMail, POLL_MS)
  return async () => {
    running = false
    clearInterval(poll)
    await Promise.all(senders)
    smtp?.close()
  }
}
