import { notSignedIn } from '@/errors'
import { Session } from '@/models/Session'
import { User } from '@/models/User'
import type { Caller } from '@/services/accounts/caller'
import { writeAs } from '@/services/accounts/writeAs'

/** A token names a device, so it leaves whichever account and session had it before. */
export const registerPushToken = ({ user, session }: Caller, token: string): Promise<void> => writeAs(user._id, async () => {
  await User.updateMany({ pushTokens: token }, { $pull: { pushTokens: token } })
  await Session.updateMany({ pushToken: token }, { $unset: { pushToken: true } })
  const { matchedCount } = await Session.updateOne({ _id: session._id }, { pushToken: token })
  if (matchedCount === 0) {
    throw notSignedIn('session_ended')
  }
  // Built afresh, which also drops this device's old token and those of expired sessions.
  const sessions = await Session.find({ userId: user._id }, { pushToken: 1 }).lean()
  await User.updateOne({ _id: user._id }, { pushTokens: sessions.flatMap(({ pushToken }) => pushToken ?? []) })
})
