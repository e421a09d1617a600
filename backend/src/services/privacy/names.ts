// A name such as "Greenacres Ltd" can give away one of its owner's homes. Masked on that home alone, the gap would point
// at it and their other homes would fill the gap in. So it is masked against them all, and reads the same everywhere.
import { maskName } from '@latchkey/masking/anyAddress'
import type { HomeAddress } from '@latchkey/masking/masker'
import { Listing } from '@/models/Listing'
import { User, type StoredUser } from '@/models/User'

type Names = Pick<StoredUser, '_id' | 'displayName' | 'maskedName'>

/** What strangers and moderators know a user as, if they have a name. */
export const publicName = ({ displayName, maskedName }: Names): string | undefined => maskedName ?? (displayName && maskName(displayName))

/** An owner as they would stand with one more home. */
export const withNameMaskedFor = <Owner extends Names>(owner: Owner, home: HomeAddress): Owner => {
  const name = owner.maskedName ?? owner.displayName
  return name ? { ...owner, maskedName: maskName(name, home) } : owner
}

/** Call it inside `writeAs` when a listing is saved. */
export const keepNameMasked = async (owner: StoredUser, home: HomeAddress): Promise<void> => {
  const { maskedName } = withNameMaskedFor(owner, home)
  if (maskedName !== publicName(owner)) {
    await User.updateOne({ _id: owner._id }, { maskedName })
  }
}

/** The only way to change a name. Call it inside `writeAs`. */
export const rename = async (user: StoredUser, displayName: string | undefined): Promise<void> => {
  if (displayName && displayName !== user.displayName) {
    const homes = await Listing.find({ ownerId: user._id }, { addressFull: 1, postcode: 1, approxArea: 1 }).lean()
    await User.updateOne({ _id: user._id }, { displayName, maskedName: homes.reduce((name, home) => maskName(name, home), maskName(displayName)) })
  }
}
