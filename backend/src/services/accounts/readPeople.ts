import { readerById } from '@/database/readerById'
import { User } from '@/models/User'
import { NAMED, type Named } from './userViews'

/** Users by id, with only what others may be shown of them. */
export const readPeople = readerById((ids) => User.find({ _id: { $in: ids } }, NAMED).lean<Named[]>())
