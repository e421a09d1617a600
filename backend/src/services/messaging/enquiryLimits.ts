import { addDays } from 'date-fns'
import { RETENTION } from '@latchkey/contract/rules/retention'
import { settings } from '@/config/settings'
import { DAY, HOUR, refund, spend, type RateLimit } from '@/database/rateLimit'
import { emailKeyOf } from '@/database/secret'
import { Refusal } from '@/errors'
import { messagingWords } from '@/lang/messaging'
import { EnquiryRefusals } from '@/models/EnquiryRefusals'
import type { OpenUser } from '@/services/accounts/caller'
import { writeAs } from '@/services/accounts/writeAs'

const REFUSALS_TO_MARK = 5

const rate = (name: 'enquiriesPerHour' | 'enquiriesPerDay' | 'enquiriesPerNetwork', limit: number, seconds: number): RateLimit =>
  ({ name, limit, seconds, reason: messagingWords(name, { limit }) })

const noteRefusal = (user: OpenUser): Promise<void> => writeAs(user._id, async () => {
  const _id = emailKeyOf(user.email)
  const count = ((await EnquiryRefusals.findById(_id).lean())?.count ?? 0) + 1
  const lastAt = new Date()
  await EnquiryRefusals.updateOne({ _id }, { userId: user._id, count, marked: count >= REFUSALS_TO_MARK, lastAt, expiresAt: addDays(lastAt, RETENTION.enquiryMarkDays) }, { upsert: true })
})

/**
 * Runs `enquire` within the limits that stop addresses being harvested. Each is spent first, which is what holds
 * under parallel requests, and given back unless a conversation really began.
 */
export const withinEnquiryLimits = async <Result extends { created: boolean }>(user: OpenUser, networkKey: string, enquire: () => Promise<Result>): Promise<Result> => {
  const emailKey = emailKeyOf(user.email)
  const limits: [RateLimit, string][] = [
    [rate('enquiriesPerDay', settings.ENQUIRIES_PER_DAY, DAY), emailKey],
    [rate('enquiriesPerHour', settings.ENQUIRIES_PER_HOUR, HOUR), emailKey],
    [rate('enquiriesPerNetwork', settings.ENQUIRIES_PER_HOUR_PER_ADDRESS, HOUR), networkKey],
  ]
  const spent: typeof limits = []
  let result: Result | undefined
  try {
    for (const [limit, key] of limits) {
      // A refused use is counted too, so it is given back with the rest.
      spent.push([limit, key])
      await spend(limit, key).catch(async (error: unknown) => {
        // A network is shared, so reaching its limit says nothing of this account.
        if (error instanceof Refusal && key === emailKey) {
          await noteRefusal(user)
        }
        throw error
      })
    }
    result = await enquire()
    return result
  } finally {
    if (!result?.created) {
      await Promise.all(spent.map(([limit, key]) => refund(limit, key)))
    }
  }
}
