import fc from 'fast-check'
import { createMasker } from '../src/masker'
import { MARKER } from '../src/spans'

const RUNS = { seed: 2027, numRuns: 1_500 }

const TYPES = [
  ['Road', 'Rd'],
  ['Street', 'St'],
  ['Avenue', 'Ave', 'Av'],
  ['Lane', 'Ln'],
  ['Close', 'Cl'],
  ['Drive', 'Dr'],
  ['Crescent', 'Cres'],
  ['Gardens', 'Gdns'],
  ['Terrace', 'Terr', 'Tce'],
  ['Place', 'Pl'],
  ['Grove', 'Gr'],
  ['Square', 'Sq'],
  ['Court', 'Ct'],
  ['Hill'],
  ['Way'],
]
const invented = fc.array(fc.constantFrom('bram', 'wick', 'thorn', 'al', 'der', 'by', 'stan', 'ley', 'mor', 'ton', 'ash', 'cole'), { minLength: 2, maxLength: 3 })
  .map((syllables) => syllables.join('').replace(/^./, (letter) => letter.toUpperCase()))
const streetName = fc.oneof(invented, fc.constantFrom('Park', 'High', 'Church', 'New', 'King\'s', 'St John\'s', 'Great Western', 'Brontë', 'O\'Connell', 'Apple Tree'))

const homes = fc.record({
  number: fc.tuple(fc.integer({ min: 1, max: 999 }), fc.constantFrom('', '', 'A', 'b')).map((parts) => parts.join('')),
  street: streetName,
  type: fc.constantFrom(...TYPES),
  outward: fc.stringMatching(/^(LS|B|SW|EC|BT|M)[1-9]\d?$|^(W1|EC1|SW1)[AEV]$/),
  inward: fc.stringMatching(/^\d[ABDEFGHJLNPQRSTUWXYZ]{2}$/),
  comma: fc.constantFrom(', ', ' ', ',', '\n'),
  flat: fc.constantFrom('', 'Flat 2, ', 'Apartment 31 ', 'Top Floor Flat, '),
})
const maskerOf = ({ flat, number, street, type, comma, outward, inward }) =>
  createMasker({ addressFull: `${flat}${number} ${street} ${type[0]}${comma}Leeds`, postcode: `${outward} ${inward}`, approxArea: 'Headingley, Leeds' })

const gaps = fc.constantFrom(' ', '  ', '', '-', '_', '.', ', ', '\t', '\n', '\u00A0', ' \u200B', '/', '🏠')
const styles = fc.constantFrom(
  (text) => text,
  (text) => text.toLowerCase(),
  (text) => text.toUpperCase(),
  (text) => text.replaceAll('\'', '’'),
  (text) => text.normalize('NFD').replace(/['\p{M}]/gu, ''),
  (text) => text.replace(/[A-Za-z\d]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xFEE0)),
  (text) => text.replace(/([A-Za-z\d])(?=[A-Za-z\d])/g, '$1 '),
)
const settings = fc.constantFrom(['', ''], ['Lovely home at ', ' with a garden'], ['Viewings on Saturday (', ').'], ['Two beds\n', '\nNo fees'], ['To let: ', '! Ask today'])

test('every spelling of a home\'s own address is hidden whole', () => {
  fc.assert(fc.property(homes, gaps, gaps, styles, settings, fc.nat(), (home, first, second, style, [before, after], pick) => {
    const spelling = style([home.number, first, home.street, second, home.type[pick % home.type.length]].join(''))
    const masked = maskerOf(home).mask(before + spelling + after)
    expect(masked.startsWith(before) && masked.endsWith(after)).toBe(true)
    expect(masked.slice(before.length, masked.length - after.length).replaceAll(MARKER, '')).not.toMatch(/[\p{L}\p{N}]/u)
  }), RUNS)
})

test('a street\'s name is hidden with any one slip in it', () => {
  fc.assert(fc.property(homes, invented.filter((name) => name.length >= 5), fc.nat(), fc.constantFrom('drop', 'double', 'swap', 'wrong'), (home, street, pick, slip) => {
    const at = 1 + pick % (street.length - 2)
    const middle = { drop: street[at + 1], double: street[at] + street[at] + street[at + 1], swap: street[at + 1] + street[at], wrong: `x${street[at + 1]}` }[slip]
    const typed = street.slice(0, at) + middle + street.slice(at + 2)
    expect(maskerOf({ ...home, street }).mask(`A home on ${typed} ${home.type[0]} with a garden`)).toBe(`A home on ${MARKER} with a garden`)
  }), RUNS)
})

test('every spelling of a home\'s own postcode is hidden whole', () => {
  fc.assert(fc.property(homes, gaps, styles, settings, (home, gap, style, [before, after]) => {
    expect(maskerOf(home).mask(before + style(home.outward + gap + home.inward) + after)).toBe(before + MARKER + after)
  }), RUNS)
})

test('the district, the area and amounts that equal the door number stay', () => {
  fc.assert(fc.property(homes, (home) => {
    const number = parseInt(home.number)
    const text = `Headingley, Leeds ${home.outward}: ${number} month let, £${number} bills, ${number} sq m, near the number ${number} bus on Otley Road.`
    expect(maskerOf(home).mask(text)).toBe(text)
  }), RUNS)
})

test('any address and any text give spans that are in order, apart and inside the text', () => {
  const anything = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'12 a,/#.\n', 'Flat', 'the', 'Road', 'St', 'no', 'LS6', '2QT', '½') }))
  fc.assert(fc.property(anything, anything, anything, (addressFull, postcode, text) => {
    const edges = createMasker({ addressFull, postcode }).spans(text + addressFull).flatMap(({ start, end }) => [start, end])
    expect(edges).toEqual([...new Set(edges)].toSorted((one, other) => one - other))
    expect(edges.every((edge) => edge >= 0 && edge <= text.length + addressFull.length)).toBe(true)
  }), RUNS)
})
