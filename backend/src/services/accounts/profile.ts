import { User, type StoredUser } from '@/models/User'
import { rename } from '@/services/privacy/names'
import type { OpenUser } from './caller'
import { writeAs } from './writeAs'

export const updateProfile = ({ _id }: OpenUser, { displayName, ...choices }: Partial<Pick<StoredUser, 'displayName' | 'pushMessages' | 'emailMessages'>>): Promise<OpenUser> =>
  writeAs(_id, async (user) => {
    await rename(user, displayName)
    return User.findByIdAndUpdate(_id, { $set: choices }, { returnDocument: 'after' }).lean<OpenUser>().orFail()
  })
