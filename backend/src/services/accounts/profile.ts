import { User, type StoredUser } from '@/models/User'
import type { OpenUser } from './caller'
import { writeAs } from './writeAs'

export const updateProfile = (user: OpenUser, changes: Partial<Pick<StoredUser, 'displayName' | 'pushMessages' | 'emailMessages'>>): Promise<OpenUser> =>
  writeAs(user._id, () => User.findByIdAndUpdate(user._id, { $set: changes }, { returnDocument: 'after' }).lean<OpenUser>().orFail())
