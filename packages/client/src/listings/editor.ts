import { nanoid } from 'nanoid'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import { toApiError, type ApiError } from '../api/ApiError'
import { currentUserId } from '../session/session'
import { typedListingOf, type ListingBody, type TypedListing } from './form'
import { catchUp, clashesOf, hasChanges, settle, type Choices, type Clash, type Edit } from './merge'
import { fetchOwnListing, saveListing } from './ownListings'
import { latestUnsavedForm, replaceUnsavedForm } from './unsavedForms'

/** One open form: what is typed in it, kept on the device, and how that stands to what is saved. */
export interface Editor {
  /** True if it opened with unsaved typing in it. */
  restored: boolean
  typed: () => TypedListing
  /** The listing as it was last read, if it is saved. */
  listing: () => Listing | undefined
  type: (typed: TypedListing) => void
  /** Call it as the page goes. Another tab may have taken this one's typing over, and the form kept last is the one that a reload opens. */
  keepAgain: () => void
  discard: () => void
  clashes: () => Clash[]
  settle: (choices: Choices) => void
  /** `behind` means that nothing was saved, because the listing had changed. `typed` has then caught up with it. */
  save: (body: ListingBody, publish: boolean) => Promise<'saved' | 'behind'>
}

/** Opens a listing, or a new one, with whatever was typed for it and not saved. */
export const openEditor = (opened: Listing | undefined, { blank = false } = {}): Editor => {
  const userId = currentUserId()
  // Not kept with the typing, or a second tab could save over the first one's listing.
  const clientId = nanoid()
  const unsaved = blank ? undefined : latestUnsavedForm(opened?.id)
  const fresh = typedListingOf(opened)
  let listing = opened
  let key = unsaved?.key
  let edit: Edit = unsaved ? catchUp(unsaved, opened ? fresh : unsaved.base) : { base: fresh, typed: fresh }
  // Typing that another tab has saved since is cleared away as this form closes.
  let touched = Boolean(unsaved) && !hasChanges(edit)

  const keep = (next: Edit): void => {
    edit = next
    touched = true
    // A change that lands just after signing out must not put the address back on the device.
    if (currentUserId() === userId) {
      key = replaceUnsavedForm(key, hasChanges(edit) ? { ...edit, listingId: listing?.id } : undefined)
    }
  }

  /** Catches up if a save was refused because the listing has moved on, and says whether it had. A draft that was deleted becomes a new listing. */
  const caughtUp = async ({ code, status }: ApiError): Promise<boolean> => {
    if (!listing || (code !== 'edited_elsewhere' && status !== 404)) {
      return false
    }
    const latest = await fetchOwnListing(listing.id)
    if (latest ? latest.updatedAt === listing.updatedAt : listing.status !== 'draft') {
      return false
    }
    listing = latest
    keep(latest ? catchUp(edit, typedListingOf(latest)) : { ...edit, base: typedListingOf() })
    return true
  }

  return {
    restored: hasChanges(edit),
    typed: () => edit.typed,
    listing: () => listing,
    type: (typed) => {
      if (JSON.stringify(typed) !== JSON.stringify(edit.typed)) {
        keep({ ...edit, typed })
      }
    },
    keepAgain: () => void (touched && keep(edit)),
    discard: () => keep({ ...edit, typed: edit.base }),
    clashes: () => listing ? clashesOf(edit, typedListingOf(listing)) : [],
    settle: (choices) => keep(settle(edit, typedListingOf(listing), choices)),
    save: async (body, publish) => {
      const sent = edit.typed
      try {
        listing = await saveListing({ listing, body, clientId, displayName: sent.displayName, publish })
      } catch (error) {
        return await caughtUp(toApiError(error)) ? 'behind' : Promise.reject(error)
      }
      // Whatever was typed while the save was on its way stays unsaved.
      keep({ ...edit, base: sent })
      return 'saved'
    },
  }
}
