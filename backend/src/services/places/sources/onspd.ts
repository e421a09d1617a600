import { withinBounds } from '@latchkey/contract/rules/geometry'
import { UK_BOUNDS } from '../ground'
import { BadCell, readNation, readNumber, readPostcode, type OfficialFormat } from './officialFormat'

/** A row with no position has a latitude of 99.999999. */
const NORTH_POLE = 90

/** Every postcode in the UK, retired ones too. Since 2025 its headings carry the year of their codes. */
export const onspd: OfficialFormat<'postcode' | 'retired' | 'country' | 'lat' | 'lng'> = {
  source: 'onspd',
  title: 'ONS Postcode Directory',
  headings: { postcode: /^pcds$/, retired: /^doterm$/, country: /^ctry(\d\dcd)?$/, lat: /^lat$/, lng: /^long$/ },
  read: (cell, { northernIreland }) => {
    // Girobank's postcode and Newport's old district are the only ones that break the pattern.
    if (/^(GIR|NPT)/i.test(cell('postcode'))) {
      return undefined
    }
    const postcode = readPostcode(cell('postcode'))
    const lat = cell('lat') ? readNumber(cell('lat'), 'a latitude') : Infinity
    const nation = lat < NORTH_POLE && readNation(cell('country'))
    if (!nation || (nation === 'northernIreland' && !northernIreland)) {
      return undefined
    }
    const lng = readNumber(cell('lng'), 'a longitude')
    if (!withinBounds({ lat, lng }, UK_BOUNDS)) {
      throw new BadCell(`${lat} ${lng}`, 'a position in the UK')
    }
    return { postcode, lat, lng, nation, retired: /\d/.test(cell('retired')) }
  },
}
