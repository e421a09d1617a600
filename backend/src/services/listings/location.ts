import { toArea, toOutcode } from 'postcode'
import { NATIONS } from '@latchkey/contract/choices'
import { nationLabel } from '@latchkey/contract/lang/labels'
import { roundPoint, type Point } from '@latchkey/contract/rules/geometry'
import { LETTING_LAW } from '@latchkey/contract/rules/lettingLaw'
import { pinFault } from '@latchkey/contract/rules/listingRules'
import type { PostcodeLocation } from '@latchkey/contract/schemas/listingDesk'
import type { ListingChanges } from '@latchkey/contract/schemas/listingInput'
import { badInput, Refusal } from '@/errors'
import { listingWords } from '@/lang/listings'
import { Conversation } from '@/models/Conversation'
import type { StoredListing } from '@/models/Listing'
import { areaNameAt, describePostcode, locatePostcode, type LocatedPostcode } from '@/services/places'

export type Placement = Pick<StoredListing, 'postcode' | 'nation' | 'approxLat' | 'approxLng' | 'approxArea'>

const find = (text: string): LocatedPostcode & Pick<PostcodeLocation, 'nations'> => {
  const found = locatePostcode(text)
  if (!found) {
    throw badInput({ postcode: listingWords('unknownPostcode') })
  }
  const nations = NATIONS.filter((nation) => nation === found.nation || LETTING_LAW[nation].borderAreas.includes(toArea(found.postcode) ?? ''))
  return { ...found, nations }
}

/** Where a postcode is, and what renters would be told of a home there or at `pin`. */
export const locate = (text: string, pin?: Point): PostcodeLocation => {
  const found = find(text)
  return { ...found, nearby: describePostcode(found.postcode).nearby, approxArea: areaNameAt(roundPoint(pin ?? found.point)) }
}

const placementOf = ({ postcode, nation, approxLat, approxLng, approxArea }: Placement): Placement => ({ postcode, nation, approxLat, approxLng, approxArea })

const roundedTo = (point: Point): Omit<Placement, 'postcode' | 'nation'> => {
  const rounded = roundPoint(point)
  return { approxLat: rounded.lat, approxLng: rounded.lng, approxArea: areaNameAt(rounded) }
}

/**
 * Where a listing is, to the grid and no closer. While its postcode stays, so does whatever else is not changed.
 * What stays is not judged again, since rounding or newer place data may have put it just outside the rules.
 */
export const placeListing = ({ postcode: typed, pin, nation }: ListingChanges, current?: Placement): Placement => {
  const postcode = !typed || typed === current?.postcode ? current?.postcode ?? '' : find(typed).postcode
  const kept = postcode === current?.postcode ? placementOf(current) : undefined
  const newPin = pin && (pin.lat !== kept?.approxLat || pin.lng !== kept.approxLng) ? pin : undefined
  const newNation = nation === kept?.nation ? undefined : nation
  if (kept && !newPin && !newNation) {
    return kept
  }
  const found = find(postcode)
  const fault = newPin && pinFault(found.point, newPin)
  if (fault) {
    throw badInput({ pin: fault })
  }
  if (newNation && !found.nations.includes(newNation)) {
    throw badInput({ nation: listingWords('wrongNation', { nation: nationLabel(found.nation) }) })
  }
  const base = kept ?? { postcode, nation: found.nation, ...roundedTo(found.point) }
  return { ...base, ...newPin && roundedTo(newPin), ...newNation && { nation: newNation } }
}

/** Those who enquired are shown the address, so a listing must not become another home under them. */
export const requireSameDistrict = async (current: StoredListing, postcode: string): Promise<void> => {
  if (toOutcode(postcode) !== toOutcode(current.postcode) && await Conversation.exists({ listingId: current._id })) {
    const message = listingWords('movedDistrict')
    throw new Refusal(409, { code: 'district_fixed', message, fields: { postcode: message } })
  }
}
