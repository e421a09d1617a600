import { wordSet } from './wordSet'

/** A `street` word ends only streets' names, a `place` word ends districts' too, and a `building` stands on a street. */
export type TypeKind = 'street' | 'place' | 'building'

/** The word that says what a name is the name of, with its short forms. */
export interface NameType { kind: TypeKind, spellings: string[] }

const groups = (list: string): string[][] => list.trim().split(/\s+/).map((group) => group.split('/'))

const TYPES: Record<TypeKind, string> = {
  street: `road/rd street/st/str/strt avenue/ave/av/avn/aven lane/ln/la drive/dr/drv/drve close/cl/cls/clo crescent/cres/cresc/cr/crs
    terrace/ter/terr/tce/trce place/pl/plc gardens/gdns/gdn/gardn/garden/grdns grove/gr/gro/grv way/wy square/sq/sqr walk/wlk/wk mews/mws
    row parade/pde/par boulevard/blvd approach/app circus/cir wynd loan brae promenade/prom esplanade/esp passage/psg alley causeway
    ffordd/ff/ffd heol stryd lon rhodfa`,
  place: `hill/hl park/pk/prk green/gn/grn mount/mt/mnt view/vw rise vale gate/gt bank end side field fields meadow meadows common cross
    chase croft fold garth quay/qy broadway/bdwy hollow ridge reach strand`,
  building: `court/ct/crt house/hse/ho/hs cottage/cott/cot/ctg/cotts cottages/cotts mansions/mans/mansion buildings/bldgs/building/bldg lodge/ldg
    farm/fm/farmhouse barn hall mill tower/twr/towers heights/hts/hgts point/pt wharf/whf apartments/apts/flats villas/villa/vls manor works yard/yd`,
}

const ALL_TYPES = Object.entries(TYPES).flatMap(([kind, list]) => groups(list).map((spellings) => ({ kind: kind as TypeKind, spellings })))

// "Garden" and "flats" may stand for a type in a text, but in an address they are more often part of a name.
const NOT_IN_ADDRESSES = wordSet('garden flats la par app')

const TYPE_BY_SPELLING = new Map(ALL_TYPES.flatMap((type) => type.spellings.map((spelling) => [spelling, type] as const)))

export const typeSpelt = (word: string | undefined): NameType | undefined => NOT_IN_ADDRESSES.has(word) ? undefined : TYPE_BY_SPELLING.get(word ?? '')

/** Welsh puts the type first: Ffordd y Felin. */
export const LEADING_TYPES = wordSet('ffordd heol stryd lon rhodfa')

/** And the adjective last: Ffordd Garth Uchaf. */
export const TRAILING_ADJECTIVES = wordSet('uchaf isaf ganol fawr mawr fach bach newydd')

/** Each list's last form is blank where people also leave the word out. The last line is Welsh mutations. */
const SYNONYMS = groups(`st/saint/ great/gt/grt little/lt upper/upr/up/ lower/lwr/lr/ higher/hr/ middle/mid/ nether/ easter/ wester/ mains/ of/ victoria/vic
  north/n/nth south/s/sth east/e west/w mount/mt back/bk/
  northern/n/nth southern/s/sth eastern/e western/w and/n/ y/yr/ the/
  first/1st second/2nd third/3rd fourth/4th fifth/5th sixth/6th seventh/7th eighth/8th ninth/9th tenth/10th station/stn old/olde park/pk green/grn
  ty/dy/nhy/thy tyddyn/dyddyn bryn/fryn bwthyn/fwthyn cae/gae coed/goed maes/faes pen/ben plas/blas tan/dan bod/fod`)

/** The ways in which one word inside a name is written. */
export const spellingsOf = (word: string): string[] => SYNONYMS.find((group) => group.includes(word)) ?? [word]

export const COMPASS_POINTS = wordSet('north south east west')

/** Words that introduce a number within a building. */
export const UNIT_WORDS = wordSet('flat flt apartment apt appt apart unit room rm studio suite plot block maisonette penthouse fflat')

export const NUMBER_WORDS = wordSet('number no num numb nr nbr nmbr rhif')

/** A line of an address made of these alone describes the home without naming it. */
export const FLOOR_WORDS = wordSet(`flat apartment maisonette studio room annexe annex basement garden ground first second third fourth top upper lower
  floor front rear back left right middle attic loft penthouse st nd rd th the`)
