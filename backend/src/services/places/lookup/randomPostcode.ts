import type { Gazetteer } from '../format'
import { tidyPoint } from '../ground'
import { postcodeAt } from '../postcodeTable'
import type { LocatedPostcode } from './postcodes'

const PEOPLE_PER_POSTCODE = 37
const UNIT_LETTERS = 'ABDEFGHJLNPQRSTUWXYZ'
/** Small enough to keep a seaside district's homes on land. */
const SCATTER_DEGREES = 0.016

/** A known postcode, or a made-up one in a district that has none, in proportion to the people who live there. */
export const drawPostcode = (gazetteer: Gazetteer, random: () => number): LocatedPostcode => {
  const { postcodes, roughDistricts } = gazetteer
  const inTable = postcodes.keys.length * PEOPLE_PER_POSTCODE
  let person = random() * roughDistricts.reduce((people, { population }) => people + population, inTable) - inTable
  const rough = person < 0 ? undefined : roughDistricts.find(({ population }) => (person -= population) < 0)
  if (!rough) {
    const row = postcodeAt(postcodes, Math.floor(random() * postcodes.keys.length))
    return row.retired ? drawPostcode(gazetteer, random) : { postcode: row.postcode, point: tidyPoint(row), exact: true, nation: row.nation }
  }
  const pick = (choices: string): string => choices.charAt(random() * choices.length)
  const scatter = (): number => (random() - 0.5) * SCATTER_DEGREES
  const point = tidyPoint({ lat: rough.lat + scatter(), lng: rough.lng + scatter() })
  return { postcode: `${rough.district} ${pick('123456789')}${pick(UNIT_LETTERS)}${pick(UNIT_LETTERS)}`, point, exact: false, nation: 'northernIreland' }
}
