// Ways of giving a position that need no address. Every repeat in these patterns is bounded, so matching is linear.
import type { Span } from './spans'
import { isEveryday } from './vocabulary/everydayWords'

const pattern = (source: string, flags: string = 'gi'): RegExp => new RegExp(source.replace(/\s*\n\s*/g, ''), `${flags}d`)

const DEGREES = String.raw`(?: ?(?:[°º˚]|deg(?:rees)?|d\b) ?| )`
const MINUTES_AND_SECONDS = String.raw`\d{1,2}(?:\.\d{1,8})?(?: ?(?:['’′]|min(?:utes)?))?(?: ?\d{1,2}(?:\.\d{1,8})?(?: ?(?:["”″]|['’′]{2}|sec(?:onds)?))?)?`
const LATITUDE = '(?:49|5\\d|60)'
const GRID_SQUARE = '(?:[HNST][A-HJ-Z]|OV)'
const PLUS_DIGIT = '[2-9CFGHJMPQRVWX]'
const THREE_WORDS_CUE = String.raw`(?:what ?(?:3|three) ?words?|w3w|\b(?:3|three)[ -]words? (?:address|location|code))`
const WORD = String.raw`\p{L}{2,24}`

/** The group named `secret` is what is hidden, or else the whole match. */
const POSITIONS = [
  // Decimal degrees: a pair, or one half with more places than any price or size has.
  pattern(String.raw`(?<![\d.£])(?:\bN ?)?${LATITUDE}[.,]\d{3,16}[°º]? ?(?:N\b)?[\s,;/&]{0,4}(?:and )?(?:(?:longitude|long|lng|lon)[\s:=.]{0,3})?
    (?:[WE] ?|minus )?[-−–+]? ?\d{1,2}[.,]\d{3,16}[°º]?(?: ?[WE]\b)?`),
  pattern(String.raw`(?<![\d.£])(?:${LATITUDE}|[-−–]?0?\d)\.\d{4,16}(?!\d| ?(?:acre|hectare|ha\b|p\b|%|kwh|per\b))[°º]?(?: ?[NWE]\b)?`),
  pattern(String.raw`\b(?:latitude|longitude|lat|lng|lon)[\s:=.]{0,3}(?<secret>[-−–]?\d{1,2}\.\d{3,16})`),
  // Degrees, minutes and seconds.
  pattern(String.raw`(?<![\d.])(?:\b[NWE] ?)?-?\d{1,3} ?[°º˚] ?\d{1,2}(?:\.\d{1,8}['’′]?| ?['’′])(?: ?\d{1,2}(?:\.\d{1,8})?(?:["”″]|['’′]{2})?)?(?: ?[NWE]\b)?`),
  pattern(String.raw`(?<![\d.])${LATITUDE}${DEGREES}${MINUTES_AND_SECONDS} ?N(?:orth)?[\s,]{0,3}\d{1,3}${DEGREES}${MINUTES_AND_SECONDS} ?(?:West|East|[WE])\b`),
  pattern(String.raw`\bN ?${LATITUDE}${DEGREES}${MINUTES_AND_SECONDS}[\s,]{0,3}[WE] ?\d{1,3}${DEGREES}${MINUTES_AND_SECONDS}`),
  // British and Irish grid references, then eastings and northings.
  pattern(String.raw`\b${GRID_SQUARE} ?(?:\d{3}[ ,]{0,2}\d{3}|\d{4}[ ,]{0,2}\d{4}|\d{5}[ ,]{0,2}\d{5})\b(?![/-]\d)`, 'g'),
  pattern(String.raw`\b(?:${GRID_SQUARE}(?:\d{8}|\d{10})|(?:${GRID_SQUARE}|I?[CDGHJ]) ?(?:\d{4} \d{4}|\d{5} \d{5}))\b`),
  pattern(String.raw`\b(?:grid|NGR|OSGB|OS ref|map ref)[^\d\n]{0,24}?(?<secret>(?:\b[A-Z]{1,2} ?)?\d{3,6}[ ,/-]{0,2}\d{3,7})\b`),
  pattern(String.raw`(?<![\d/£-])(?:\b(?:eastings?|E|X)[\s:=]{0,3})?[1-6]\d{5}(?: ?E\b)?[\s,]{1,3}(?:and )?(?:(?:northings?|N|Y)[\s:=]{0,3})?\d{5,7}(?: ?N\b)?(?![\d/])`),
  // Plus codes.
  pattern(String.raw`(?<![A-Z\d])(?=\d{0,7}[A-Z]|\d{4}\+\d?[A-Z])(?:${PLUS_DIGIT}{2}){2,4} ?\+ ?${PLUS_DIGIT}{2,3}(?![A-Z\d])`),
  // what3words addresses that say what they are.
  pattern(String.raw`(?<![:/])/{3} ?${WORD}(?: ?[.,/-] ?| )${WORD}(?: ?[.,/-] ?| )${WORD}`, 'giu'),
  pattern(String.raw`${THREE_WORDS_CUE}[^\n]{0,48}?(?<!\p{L})(?<secret>${WORD}(?<mark>[./-]| dot | \. )${WORD}\k<mark>${WORD})`, 'giu'),
  pattern(String.raw`${THREE_WORDS_CUE}(?: (?:address|location|code|ref))?(?:\)? ?[:=–-]\s{0,2}| is:? | are:? )(?!available|on |in |given|sent|provided)
    (?<secret>${WORD}[., ]{1,2}${WORD}[., ]{1,2}${WORD})`, 'giu'),
  // Numbers that a public register turns into an address: an energy certificate's, a UPRN and a title's.
  pattern(String.raw`\b\d{4}(?:[ -]\d{4}){4}\b`),
  pattern(String.raw`\b(?:UPRN|title (?:number|no))[^\d\n]{0,8}?(?<secret>(?:\b[A-Z]{1,3})?\d{5,12})\b`),
]

const MAP_SITES = pattern(String.raw`(?:^|[/.(:])(?:
  maps?\.[a-z]{2,20}\.?[a-z]|(?:google|bing|apple|yandex)\.[a-z.]{2,6}/(?:maps|local)|earth\.google|share\.google|goo\.gl/|g\.co/|g\.page/|
  (?:openstreetmap|osm|waze|what3words|w3w|streetmap|here|citymapper|mapquest|mapy|osmaps|ordnancesurvey|gridreferencefinder|instantstreetview|mapcarta|mapillary)\.[a-z.]{2,6}/.|
  plus\.codes/|geo:-?\d|find-energy-certificate\.[a-z.]{2,20}/.|
  (?:rightmove|zoopla|onthemarket|primelocation|openrent|spareroom|propertypal|airbnb|abnb|booking|vrbo|sykescottages)\.[a-z.]{2,6}/.|
  (?:bit\.ly|tinyurl\.com|t\.co|t\.ly|is\.gd|ow\.ly|rb\.gy|cutt\.ly|shorturl\.at|binged\.it)/.
)|[?&#](?:lat|mlat|ll|map)=\d`, 'i')

const THREE_DOTTED_WORDS = /(?<![\p{L}\d@./-])\p{L}{3,24}\.\p{L}{3,24}\.\p{L}{3,24}(?![\p{L}\d@/]|\.\p{L})/gu
const THREE_WORDS_HINTED = pattern(String.raw`(?:\b(?:3|three) words[^\n:]{0,24}: ?|${THREE_WORDS_CUE} (?!(?:address|location|code|ref|app|link|details|available|and|is|are|on|for|to|if)\b))
  (?<secret>${WORD}[, ]{1,2}${WORD}[, ]{1,2}${WORD})`, 'giu')
const WEB_ADDRESS = /^www\.|\.(?:com|org|net|gov|info|scot|wales|london|pdf|jpg)$/i

const spanOf = (match: RegExpExecArray): Span => {
  const [start, end] = match.indices?.groups?.secret ?? [match.index, match.index + match[0].length]
  return { start, end, kind: 'position' }
}

/** Links to a map, to a page that shows one, or through a shortener that could lead to either. */
const mapLinks = (text: string): Span[] => [...text.matchAll(/[^\s<>"(]+/g)]
  .filter(([link]) => MAP_SITES.test(link))
  .map((match) => ({ ...spanOf(match), end: match.index + match[0].length - (/[.,!?)]{1,3}$/.exec(match[0])?.[0].length ?? 0) }))

/** An unannounced what3words address, told from "clean.bright.modern" by having nothing to do with homes. */
const bareThreeWords = (text: string): Span[] => [...text.matchAll(THREE_DOTTED_WORDS), ...text.matchAll(THREE_WORDS_HINTED)]
  .filter(({ 0: whole, groups }) => !WEB_ADDRESS.test(whole) && (groups?.secret ?? whole).toLowerCase().split(/[., ]+/).filter(isEveryday).length < 2)
  .map(spanOf)

/** Map links, coordinates, grid references, plus codes and what3words addresses, wherever they point. */
export const findPositions = (text: string): Span[] => {
  // Spaces of other widths are swapped one for one, which keeps every offset.
  const spaced = text.replace(/[\t\p{Zs}]/gu, ' ')
  return [...POSITIONS.flatMap((position) => [...spaced.matchAll(position)].map(spanOf)), ...mapLinks(spaced), ...bareThreeWords(spaced)]
}
