import type { PlaceKind } from '@latchkey/contract/choices'
import { enclose } from '../ground'
import { readGridPoint } from './nationalGrid'
import { BadCell, type OfficialFormat } from './officialFormat'

const HEADER = ('ID NAMES_URI NAME1 NAME1_LANG NAME2 NAME2_LANG TYPE LOCAL_TYPE GEOMETRY_X GEOMETRY_Y MOST_DETAIL_VIEW_RES LEAST_DETAIL_VIEW_RES '
  + 'MBR_XMIN MBR_YMIN MBR_XMAX MBR_YMAX POSTCODE_DISTRICT POSTCODE_DISTRICT_URI POPULATED_PLACE POPULATED_PLACE_URI POPULATED_PLACE_TYPE '
  + 'DISTRICT_BOROUGH DISTRICT_BOROUGH_URI DISTRICT_BOROUGH_TYPE COUNTY_UNITARY COUNTY_UNITARY_URI COUNTY_UNITARY_TYPE REGION REGION_URI '
  + 'COUNTRY COUNTRY_URI RELATED_SPATIAL_OBJECT SAME_AS_DBPEDIA SAME_AS_GEONAMES').split(' ')

const HEADINGS = {
  id: /^id$/,
  name: /^name1$/,
  secondName: /^name2$/,
  secondLanguage: /^name2lang$/,
  type: /^localtype$/,
  x: /^geometryx$/,
  y: /^geometryy$/,
  west: /^mbrxmin$/,
  south: /^mbrymin$/,
  east: /^mbrxmax$/,
  north: /^mbrymax$/,
  town: /^populatedplace$/,
  borough: /^districtborough$/,
  county: /^countyunitary$/,
}

/** The types that are kept. Roads, hills and the like are not, and postcodes come from the other two sources. */
const KINDS = new Map<string, PlaceKind>([
  ['city', 'city'],
  ['town', 'town'],
  ['village', 'village'],
  ['hamlet', 'village'],
  ['other settlement', 'village'],
  ['suburban area', 'area'],
  ['higher or university education', 'area'],
  ['railway station', 'station'],
])

/** Welsh councils are given as "Caerdydd - Cardiff". */
const inEnglish = (council: string): string | undefined => council.split(' - ').at(-1)?.replace(/^(The )?City of /, '') || undefined

/** Every settlement and suburb in Great Britain, with its extent, and stations and campuses. */
export const openNames: OfficialFormat<keyof typeof HEADINGS> = {
  source: 'open-names',
  title: 'OS Open Names',
  headings: HEADINGS,
  headless: { header: HEADER, isRow: ([, uri = '']) => /^\s*https?:\/\/data\.ordnancesurvey\.co\.uk\/id\//i.test(uri) },
  read: (cell) => {
    if (!cell('type') || !/\d/.test(cell('x'))) {
      throw new BadCell(cell('type') && cell('x'), cell('type') ? 'a grid coordinate' : 'a type of place')
    }
    const kind = cell('type').split(',').map((type) => KINDS.get(type.trim().toLowerCase())).find(Boolean)
    if (!kind) {
      return undefined
    }
    const names = [cell('name'), cell('secondName')].filter(Boolean)
    const [name, ...otherNames] = cell('secondLanguage').toLowerCase() === 'eng' ? names.reverse() : names
    if (!name || names.some((each) => each.includes('\uFFFD'))) {
      throw new BadCell(names.join(' '), name ? 'a name in UTF-8 (save the file as "CSV UTF-8")' : 'a name')
    }
    const corners = [[cell('west'), cell('south')], [cell('west'), cell('north')], [cell('east'), cell('south')], [cell('east'), cell('north')]] as const
    return {
      ref: cell('id'),
      name,
      otherNames,
      kind,
      ...readGridPoint(cell('x'), cell('y')),
      bounds: cell('west') && kind !== 'station' ? enclose(corners.map(([x, y]) => readGridPoint(x, y))) : undefined,
      town: cell('town') || undefined,
      council: inEnglish(cell('county') || cell('borough')),
    }
  },
}
