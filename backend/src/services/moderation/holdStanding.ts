import { addMinutes } from 'date-fns'
import { SignInCode } from '@/models/SignInCode'

const KEEP_MINUTES = 10

/**
 * Makes a transaction take turns with any other that opens an account for this email, suspends it or reinstates it.
 * They would otherwise write to no record in common, and could each miss what the other did.
 */
export const holdStanding = async (emailKey: string): Promise<void> => {
  await SignInCode.updateOne({ _id: emailKey }, { $inc: { writes: 1 }, $max: { expiresAt: addMinutes(new Date(), KEEP_MINUTES) } }, { upsert: true })
}
