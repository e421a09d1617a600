import type { Types } from 'mongoose'
import { ID_PATTERN } from '@latchkey/contract/schemas/common'
import type { Party } from '@latchkey/contract/schemas/moderation'
import { maskName } from '@latchkey/masking/anyAddress'
import type { HomeAddress } from '@latchkey/masking/masker'
import { settings } from '@/config/settings'
import { emailKeyOf } from '@/database/secret'
import { Suspension } from '@/models/Suspension'
import { User } from '@/models/User'
import type { OpenUser } from '@/services/accounts/caller'
import { publicName } from '@/services/privacy/names'

/** How a record points at someone: by their account, and by their email's key, which outlives it. */
export interface Lead { id?: Types.ObjectId | string, key?: string }

/** Whoever has an email, with the account that they now hold under it, if any. */
export interface Person { key: string, user?: OpenUser, suspensionReason?: string }

export const leadOfRef = (ref: string): Lead => ID_PATTERN.test(ref) ? { id: ref } : { key: ref }

/** Follows any number of leads in two queries. One that has only a closed account's id leads nowhere. */
export const followLeads = async (leads: Lead[]): Promise<(Person | undefined)[]> => {
  const keys = leads.flatMap(({ key }) => key ?? [])
  const found = await User.find({ $or: [{ _id: { $in: leads.flatMap(({ id }) => id ?? []) } }, { emailKey: { $in: keys } }] }).lean<OpenUser[]>()
  const holders = found.filter(({ status, demo }) => status !== 'closed' && (settings.DEMO || !demo)).map((user) => ({ key: emailKeyOf(user.email), user }))
  const holderOf = new Map(holders.flatMap((holder) => [[String(holder.user._id), holder], [holder.key, holder]]))
  const suspensions = await Suspension.find({ _id: { $in: [...keys, ...holders.map(({ key }) => key)] } }).lean()
  const reasonOf = new Map(suspensions.map(({ _id, reason }) => [_id, reason]))
  return leads.map(({ id, key }) => {
    const person = holderOf.get(String(id)) ?? (key === undefined ? undefined : holderOf.get(key) ?? { key })
    return person && { ...person, suspensionReason: reasonOf.get(person.key) }
  })
}

export const followLead = async (lead: Lead): Promise<Person | undefined> => (await followLeads([lead]))[0]

export const partyView = ({ key, user, suspensionReason }: Person, home?: HomeAddress): Party => {
  const name = user && publicName(user)
  return { ref: user ? String(user._id) : key, displayName: name ? maskName(name, home) : null, closed: !user, suspended: suspensionReason !== undefined }
}

export const partyOrNull = (person: Person | undefined, home?: HomeAddress): Party | null => person ? partyView(person, home) : null
