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

const pointOf = (found: LocatedPostcode, pin: Point | null | undefined, kept: Placement | undefined): Point => {
  const stored = kept && { lat: kept.approxLat, lng: kept.approxLng }
  // The stored point is not judged again, since rounding may have taken it just past the limit.
  if (stored && (!pin || (pin.lat === stored.lat && pin.lng === stored.lng))) {
    return stored
  }
  const fault = pin && pinFault(found.point, pin)
  if (fault) {
    throw badInput({ pin: fault })
  }
  return roundPoint(pin ?? found.point)
}

/** Where a listing is, to the grid and no closer. With the postcode unchanged, whatever is not given stays as it was. */
export const placeListing = ({ postcode, pin, nation }: ListingChanges, current?: Placement): Placement => {
  if (current && (postcode ?? current.postcode) === current.postcode && !pin && (nation ?? current.nation) === current.nation) {
    return { postcode: current.postcode, nation: current.nation, approxLat: current.approxLat, approxLng: current.approxLng, approxArea: current.approxArea }
  }
  const found = find(postcode ?? current?.postcode ?? '')
  if (nation && !found.nations.includes(nation)) {
    throw badInput({ nation: listingWords('wrongNation', { nation: nationLabel(found.nation) }) })
  }
  const kept = found.postcode === current?.postcode ? current : undefined
  const point = pointOf(found, pin, kept)
  return { postcode: found.postcode, nation: nation ?? kept?.nation ?? found.nation, approxLat: point.lat, approxLng: point.lng, approxArea: areaNameAt(point) }
}

/** Those who enquired are shown the address, so a listing must not become another home under them. */
export const requireSameDistrict = async (current: StoredListing, postcode: string): Promise<void> => {
  if (toOutcode(postcode) !== toOutcode(current.postcode) && await Conversation.exists({ listingId: current._id })) {
    const message = listingWords('movedDistrict')
    throw new Refusal(409, { code: 'district_fixed', message, fields: { postcode: message } })
  }
}
