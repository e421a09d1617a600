import inPolygon from 'point-in-polygon-hao'
import type { Nation } from '@latchkey/contract/choices'
import { milesBetween, withinBounds, type Bounds, type Point } from '@latchkey/contract/rules/geometry'
import { cheapest, groupBy } from '@/lists'
import type { Council } from '../format'
import { enclose, milesOutside } from '../ground'
import { usualKeyOf } from '../spelling'

export interface Outline extends Council { corners: Point[], bounds: Bounds }

export interface CouncilMap {
  outlines: Outline[]
  /** The outlines are coarse, so a source's word is taken where it is near enough to be true. */
  councilAt: (point: Point, claimed?: string) => Outline | undefined
  /** Whether a point is plainly in some other council. */
  isBeyond: (council: Outline | undefined, point: Point) => boolean
  nationOf: (postcode: string, point: Point) => Nation
}

const CLAIM_MILES = 2
const OFFSHORE_MILES = 30

const SCOTTISH = /^(AB|DD|DG|EH|FK|G|HS|IV|KA|KW|KY|ML|PA|PH|TD|ZE)\d/
const WELSH = /^((CF|LD|LL|NP|SA)\d|CH[5-8] |SY(1[5-9]|2\d) )/
/** Districts with a fair share of their homes on each side of a border. */
const ON_A_BORDER = /^(CH4|HR3|LD[78]|NP16|SY(10|1[345])|TD1[25]) /

const holds = ({ bounds, rings }: Outline, point: Point): boolean => withinBounds(point, bounds) && inPolygon([point.lng, point.lat], rings) !== false

export const mapCouncils = (councils: Council[]): CouncilMap => {
  const outlines = councils.map((council) => {
    const corners = council.rings.flat().map(([lng = 0, lat = 0]) => ({ lat, lng }))
    return { ...council, corners, bounds: enclose(corners) }
  })
  const byName = groupBy(outlines, ({ name }) => usualKeyOf(name))

  const holding = (point: Point): Outline | undefined => outlines.find((outline) => holds(outline, point))

  const isBeyond: CouncilMap['isBeyond'] = (council, point) => council !== undefined && !holds(council, point) && holding(point) !== undefined

  const nearest = (point: Point): Outline | undefined => {
    let shortest = OFFSHORE_MILES
    return cheapest(outlines.filter(({ county }) => county !== 'London'), ({ bounds, corners }) => {
      const miles = milesOutside(point, bounds) < shortest ? Math.min(...corners.map((corner) => milesBetween(point, corner))) : Infinity
      shortest = Math.min(shortest, miles)
      return miles
    })
  }

  const councilAt: CouncilMap['councilAt'] = (point, claimed) => {
    const holder = holding(point)
    // London's outlines are exact.
    return holder?.county === 'London'
      ? holder
      : byName.get(usualKeyOf(claimed ?? ''))?.find(({ bounds }) => milesOutside(point, bounds) < CLAIM_MILES) ?? holder ?? nearest(point)
  }

  const nationOf: CouncilMap['nationOf'] = (postcode, point) => {
    if (ON_A_BORDER.test(postcode)) {
      return councilAt(point)?.nation ?? 'england'
    }
    return SCOTTISH.test(postcode) ? 'scotland' : WELSH.test(postcode) ? 'wales' : 'england'
  }

  return { outlines, councilAt, isBeyond, nationOf }
}
