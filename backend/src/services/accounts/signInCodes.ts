import { randomInt } from 'node:crypto'
import { addHours, addMinutes, addSeconds, subMinutes, subSeconds } from 'date-fns'
import { SIGN_IN } from '@latchkey/contract/limits'
import { PRODUCT_NAME } from '@latchkey/contract/product'
import { settings } from '@/config/settings'
import { isDuplicateKey } from '@/database/faults'
import { HOUR, spend } from '@/database/rateLimit'
import { emailKeyOf, keyedHash } from '@/database/secret'
import { inTransaction } from '@/database/transaction'
import { Refusal, tooOften } from '@/errors'
import { signInWords } from '@/lang/signIn'
import { sendDueMail } from '@/mail/delivery'
import { footnote, layOut, paragraph, prominent } from '@/mail/layout'
import { queueMail, type Letter } from '@/mail/queue'
import { SignInCode } from '@/models/SignInCode'

/** Wrong tries are forgotten after this long without a code or a try. */
const MEMORY_HOURS = 1

const hashOf = (email: string, code: string): string => keyedHash('code', `${email}\n${code}`)

const lockedOut = (until: Date): Refusal => tooOften(signInWords('locked'), until.getTime() - Date.now(), 'locked')

const codeLetter = (to: string, code: string): Letter => ({
  to,
  subject: signInWords('subject', { code, product: PRODUCT_NAME }),
  ...layOut(signInWords('heading'), [prominent(code), paragraph(signInWords('validity', { minutes: SIGN_IN.codeMinutes })), footnote(signInWords('notYou'))]),
})

const whyNoCode = async (emailKey: string): Promise<Refusal> => {
  const { lockedUntil, sentAt = new Date() } = await SignInCode.findById(emailKey).lean() ?? {}
  return lockedUntil && lockedUntil > new Date()
    ? lockedOut(lockedUntil)
    : tooOften(signInWords('justSent'), addSeconds(sentAt, SIGN_IN.resendSeconds).getTime() - Date.now(), 'code_just_sent')
}

/** Emails a new code, which replaces the old one and leaves the count of wrong tries as it is. */
export const sendCode = async (email: string, networkKey: string): Promise<void> => {
  const limit = settings.CODES_PER_HOUR_PER_ADDRESS
  await spend({ name: 'codes', limit, seconds: HOUR, reason: signInWords('tooManyCodes', { limit }) }, networkKey)

  const now = new Date()
  const emailKey = emailKeyOf(email)
  const code = String(randomInt(10 ** SIGN_IN.codeLength)).padStart(SIGN_IN.codeLength, '0')
  try {
    await inTransaction(async () => {
      // A record that is locked or too fresh fails this filter, and the upsert then collides with it.
      await SignInCode.updateOne(
        { _id: emailKey, lockedUntil: { $not: { $gt: now } }, sentAt: { $not: { $gt: subSeconds(now, SIGN_IN.resendSeconds) } } },
        { codeHash: hashOf(email, code), sentAt: now, expiresAt: addHours(now, MEMORY_HOURS) },
        { upsert: true },
      )
      await queueMail([codeLetter(email, code)], { priority: 'code', expiresAt: addMinutes(now, SIGN_IN.codeMinutes) })
    })
  } catch (error) {
    throw isDuplicateKey(error) ? await whyNoCode(emailKey) : error
  }
  sendDueMail()
}

/** Uses up a right code, or throws. Judging and counting are one update, so parallel guesses gain nothing. */
export const redeemCode = async (email: string, code: string): Promise<void> => {
  const now = new Date()
  const emailKey = emailKeyOf(email)
  const lastTry = { $gte: ['$wrongTries', SIGN_IN.wrongTries] }
  const spent = { $or: ['$accepted', lastTry] }
  const judged = await SignInCode.findOneAndUpdate({ _id: emailKey, lockedUntil: { $not: { $gt: now } } }, [
    { $set: { accepted: { $and: [{ $eq: ['$codeHash', hashOf(email, code)] }, { $gt: ['$sentAt', subMinutes(now, SIGN_IN.codeMinutes)] }] } } },
    { $set: { wrongTries: { $cond: ['$accepted', 0, { $sum: ['$wrongTries', 1] }] } } },
    {
      $set: {
        codeHash: { $cond: [spent, '$$REMOVE', '$codeHash'] },
        sentAt: { $cond: [spent, '$$REMOVE', '$sentAt'] },
        wrongTries: { $cond: [spent, 0, '$wrongTries'] },
        lockedUntil: { $cond: [lastTry, addMinutes(now, SIGN_IN.lockMinutes), '$$REMOVE'] },
        expiresAt: addHours(now, MEMORY_HOURS),
      },
    },
  ], { returnDocument: 'after', updatePipeline: true }).lean()

  if (judged?.accepted) {
    return
  }
  const lockedUntil = (judged ?? await SignInCode.findById(emailKey).lean())?.lockedUntil
  if (!lockedUntil) {
    throw new Refusal(401, { code: 'wrong_code', message: signInWords('wrongCode') })
  }
  // The try that brings the lock is still a wrong code, but it says how long the lock lasts.
  throw judged ? new Refusal(401, lockedOut(lockedUntil).body) : lockedOut(lockedUntil)
}
