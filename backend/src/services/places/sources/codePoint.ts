import { readGridPoint } from './nationalGrid'
import { isPostcode, readNation, readNumber, readPostcode, type OfficialFormat } from './officialFormat'

const NO_POSITION = 90
const QUALITIES = [10, 20, 30, 40, 50, 60, NO_POSITION]

/** Every postcode in Great Britain. */
export const codePoint: OfficialFormat<'postcode' | 'quality' | 'easting' | 'northing' | 'country'> = {
  source: 'code-point',
  title: 'OS Code-Point Open',
  headings: {
    postcode: /^(pc|postcode)$/,
    quality: /^(pq|positionalqualityindicator)$/,
    easting: /^(ea|eastings)$/,
    northing: /^(no|northings)$/,
    country: /^(cy|countrycode)$/,
  },
  headless: {
    header: ['PC', 'PQ', 'EA', 'NO', 'CY', 'RH', 'LH', 'CC', 'DC', 'WC'],
    isRow: ([postcode = '', quality = '']) => isPostcode(postcode) && QUALITIES.includes(Number(quality.replace(',', '.'))),
  },
  read: (cell) => {
    const postcode = readPostcode(cell('postcode'))
    const nation = readNumber(cell('quality'), 'a quality') !== NO_POSITION && readNation(cell('country'))
    return nation ? { postcode, nation, ...readGridPoint(cell('easting'), cell('northing')) } : undefined
  },
}
