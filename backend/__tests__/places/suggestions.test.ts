import { fileURLToPath } from 'node:url'
import fc from 'fast-check'
import { milesBetween, roundPoint, widenBounds, withinBounds } from '@latchkey/contract/rules/geometry'
import { allPlaces, areaNameAt, describePostcode, locatePostcode, placeById, placeNamedAt, randomPostcode, suggestPlaces } from '@/services/places'
import { readExtracts } from '@/services/places/sources/extracts'
import { keyOf, shortNamesOf } from '@/services/places/spelling'
import { withinEdits } from '@/services/places/typoIndex'
import { useServer } from '../support/server'
import { readCases, scoreSearches } from './scoring'

const server = useServer()

const suggestions = async (q) => (await server.guest.get('/places').query({ q }).expect(200)).body.items
const labels = async (q) => (await suggestions(q)).map(({ label }) => label)
const first = async (q) => (await suggestions(q))[0]

const seeded = (seed) => {
  const draws = fc.sample(fc.noBias(fc.nat(2 ** 30 - 1)), { seed, numRuns: 30_000 })
  let next = 0
  return () => draws[next++ % draws.length] / 2 ** 30
}

describe('postcodes', () => {
  test.each(['ls62qt', 'LS6 2QT', ' ls6-2qt. ', '47 Alder Road, Leeds LS6 2QT', 'LS6 2QT Leeds'])('%s is LS6 2QT', async (q) => {
    expect(await suggestions(q)).toMatchObject([{ id: 'LS6-2QT', label: 'LS6 2QT', kind: 'postcode', lat: expect.closeTo(53.82, 1) }])
  })

  test.each([['SW1', 'SW10'], ['EC1', 'EC2A'], ['W1', 'W10']])('%s covers its lettered parts and not %s', async (district, other) => {
    const [whole, ...rest] = await suggestions(district)
    const parts = (await Promise.all([...'ABCDEFHJKMNPRSTUVWXY'].map((letter) => first(district + letter)))).filter((part) => part?.label.match(/^[A-Z]+1[A-Z]$/))
    expect(whole).toMatchObject({ label: district, kind: 'district' })
    expect(rest.length).toBeGreaterThan(4)
    expect(parts.length).toBeGreaterThan(4)
    expect(parts.filter((part) => !withinBounds(part, whole.bounds))).toEqual([])
    expect(milesBetween(await first(other), whole)).toBeGreaterThan(0.6)
    expect(other === 'EC2A' || !withinBounds(await first(other), whole.bounds)).toBe(true)
  })

  test('LS1 comes before LS12, and LS1 2 stays within LS1', async () => {
    expect((await labels('LS1')).slice(0, 4)).toEqual(['LS1', 'LS10', 'LS11', 'LS12'])
    const found = await suggestions('LS1 2')
    expect(found[0]).toMatchObject({ label: 'LS1 2', kind: 'sector' })
    expect(found.filter(({ label }) => !label.startsWith('LS1 2'))).toEqual([])
    expect((await labels('LS12')).slice(0, 2)).toEqual(['LS12', 'LS1 2'])
  })

  test.each(['E1 4ST', 'LS6 1ST'])('the ending of %s is not read as Saint or Street', async (q) => {
    const { label, note } = await first(q)
    expect(note ?? label).toContain(q)
  })

  test('an unknown postcode offers its district and says so', async () => {
    expect(await suggestions('ls6 9zz')).toMatchObject([{ label: 'LS6', kind: 'district', note: 'We don\'t know LS6 9ZZ, so this is its district, LS6.' }])
    expect(await suggestions('BT7 1NN')).toMatchObject([{ label: 'BT7', note: 'We know BT7 1NN only by its district, BT7.' }])
  })

  test.each([
    ['ls61an', 'LS6 1AN', true, 'england'],
    ['CF1O 1EP', 'CF10 1EP', true, 'wales'],
    ['CH5 1QA', 'CH5 1QA', true, 'wales'],
    ['TD15 1BN', 'TD15 1BN', true, 'england'],
    ['eh1 9zz', 'EH1 9ZZ', false, 'scotland'],
    ['BT7 1NN', 'BT7 1NN', false, 'northernIreland'],
  ])('%s is located', (text, postcode, exact, nation) => expect(locatePostcode(text)).toMatchObject({ postcode, exact, nation }))

  test.each(['LS6', 'ZZ9 9ZZ', 'JE2 3AB', 'Leeds', ''])('"%s" is no home\'s postcode', (text) => {
    expect(() => describePostcode(text)).toThrow('We couldn\'t find that postcode')
  })

  test('a postcode known only by district comes with places to choose from', () => {
    expect(describePostcode('BT33 0AA').nearby[0].label).toBe('Newcastle, Northern Ireland')
  })

  test('every Northern Irish district lies among the places of Northern Ireland', () => {
    const { roughDistricts } = readExtracts()
    expect(roughDistricts).toHaveLength(80)
    for (const { district, miles, ...centre } of roughDistricts) {
      const near = allPlaces().find((place) => place.area && Math.abs(place.lat - centre.lat) < 0.2 && milesBetween(centre, place) < Math.max(miles, 2))
      expect([district, near?.within.some((at) => allPlaces()[at].name === 'Northern Ireland')]).toEqual([district, true])
    }
  })

  test('random postcodes are spread over all four nations, and each is in its own district and sector', () => {
    const random = seeded(1)
    const drawn = Array.from({ length: 3_000 }, () => randomPostcode(random))
    const share = (nation) => drawn.filter((each) => each.nation === nation).length / drawn.length
    expect(['england', 'scotland', 'wales', 'northernIreland'].map(share)).toEqual([0.83, 0.09, 0.05, 0.03].map((wanted) => expect.closeTo(wanted, 1.4)))
    const exact = drawn.filter((each) => each.exact)
    expect(exact.filter((each) => locatePostcode(each.postcode.replace(' ', '').toLowerCase()).point.lat !== each.point.lat)).toEqual([])
    for (const cut of [-4, -2]) {
      const outside = exact.filter(({ postcode, point }) => !withinBounds(roundPoint(point), suggestPlaces(postcode.slice(0, cut))[0].bounds))
      expect(outside.length / exact.length).toBeLessThan(0.01)
    }
  })
})

describe('names', () => {
  test.each([
    ['Saint Albans', 'St Albans', 'city'],
    ['St. Albans', 'St Albans', 'city'],
    ['stoke on trent', 'Stoke-on-Trent', 'city'],
    ['Lee', 'Leeds', 'city'],
    ['Hull', 'Kingston upon Hull', 'city'],
    ['Newport IOW', 'Newport, Isle of Wight', 'town'],
    ['Headingley LS6', 'Headingley, Leeds', 'area'],
    ['Hackney', 'Hackney, London', 'borough'],
    ['Kent', 'Kent', 'county'],
    ['leeds train station', 'Leeds station', 'station'],
    ['finsbury park tube', 'Finsbury Park station, London', 'station'],
    ['2 bed flat leeds', 'Leeds', 'city'],
    ['York flats to rent', 'York', 'city'],
    ['shef city centre', 'Sheffield', 'city'],
    ['sussex uni', 'University of Sussex, Brighton', 'area'],
    ['E14 London', 'E14', 'district'],
    ['Reading', 'Reading, Berkshire', 'town'],
    ['Kemp Town', 'Kemptown, Brighton', 'area'],
    ['Canton', 'Canton, Cardiff', 'area'],
    ['Waterloo', 'Waterloo, London', 'area'],
    ['Kensal Green', 'Kensal Green, London', 'area'],
    ['Kensal Rise', 'Kensal Rise, London', 'area'],
    ['Baker St', 'Baker Street station, London', 'station'],
    ['Camden Town tube', 'Camden Town station, London', 'station'],
    ['Hillhead subway', 'Hillhead station, Glasgow', 'station'],
    ['Botanic station', 'Botanic station, Belfast', 'station'],
    ['Chichester station', 'Chichester station', 'station'],
    ['leeds uni', 'University of Leeds', 'area'],
    ['Warwick University', 'University of Warwick, Coventry', 'area'],
    ['UCL', 'University College London', 'area'],
  ])('%s is %s', async (q, label, kind) => {
    expect(await first(q)).toEqual({ label, kind, id: expect.any(String), lat: expect.any(Number), lng: expect.any(Number), bounds: expect.any(Object) })
  })

  test('a street that is not known gives its town, and says so', async () => {
    expect(await suggestions('47 Alder Road, Leeds')).toMatchObject([{ label: 'Leeds', note: 'We don\'t know 47 Alder Road, so this is all of Leeds.' }])
  })

  test.each([
    ['high street bristol', 'Bristol'],
    ['North Leeds', 'Leeds'],
    ['Oxford Road Reading', 'Reading, Berkshire'],
    ['Harrogate College', 'Harrogate, North Yorkshire'],
    ['Streatham Broadway', 'Streatham, London'],
    ['Hackney tube', 'Hackney, London'],
  ])('%s is not known, so it gives %s and says so', async (q, label) => {
    expect(await suggestions(q)).toMatchObject([{ label, note: `We don't know ${q}, so this is all of ${label}.` }])
  })

  test.each([
    ['Manchster', 'Manchester'],
    ['Leads', 'Leeds'],
    ['Bristle', 'Bristol'],
    ['Peckam', 'Peckham, London'],
    ['Didsbery Manchester', 'Didsbury, Manchester'],
  ])('%s is corrected to %s, and says so to whoever searches without choosing', async (q, label) => {
    const corrected = { label, note: `We don't know ${q}, so this is the closest spelling: ${label}.` }
    expect(await first(q)).toMatchObject(corrected)
    expect((await server.guest.get('/listings').query({ q }).expect(200)).body.place).toMatchObject(corrected)
  })

  test.each([
    ...['Cape Town', 'New York City', 'Birmingham Alabama', 'Killarney', 'Florida', 'Crete'],
    ...['two bed flat', 'flats to rent', 'flats near me', 'cheap rent', 'parking', 'landlord', 'testing', 'Mordor', 'Winterfell'],
    // Real places that the data lacks, each a letter or two from one that it has.
    ...['Oxford Street', 'Brewer Street', 'Wardour Street'],
  ])('%s gets no far-fetched guess', async (q) => {
    expect(await labels(q)).toEqual([])
  })

  test.each(['searches.tsv', 'renters.tsv', 'blind.tsv'])('the first suggestion is right for at least 97%% of %s, and abroad and nonsense give nothing', (table) => {
    const scored = scoreSearches(readCases(fileURLToPath(new URL(table, import.meta.url))), suggestPlaces, allPlaces())
    const misses = scored.filter(({ right }) => !right)
    expect(misses.filter(({ kind }) => kind === 'none').map(({ query }) => query)).toEqual([])
    expect(misses.length / scored.length).toBeLessThan(0.03)
  })

  test('a query has a limit, and an empty one gives nothing', async () => {
    expect(await suggestions(' ')).toEqual([])
    expect((await server.guest.get('/places').query({ q: 'a'.repeat(101) }).expect(400)).body.fields.q).toMatch(/100/)
  })

  test('any text gives at most ten places, none twice', () => {
    const word = fc.oneof(fc.constantFrom('new', 'st', 'LS6', '1', 'leeds', 'on', ',', '(', 'uk', 'city', 'in', '__proto__', 'é'), fc.string({ unit: 'binary', maxLength: 5 }))
    fc.assert(fc.property(fc.array(word, { maxLength: 8 }), (words) => {
      const ids = suggestPlaces(words.join(' ')).map(({ id }) => id)
      return ids.length <= 10 && new Set(ids).size === ids.length
    }), { seed: 2, numRuns: 2_000 })
  })
})

describe('the whole gazetteer', () => {
  const towns = () => allPlaces().filter(({ kind }) => kind === 'city' || kind === 'town')
  const inTopFive = (town, q) => suggestPlaces(q).slice(0, 5).some(({ id }) => id === town.id)
  const sample = () => allPlaces().filter((_place, at) => at < 1_000 || at % 15 === 0)

  test('every town is in the top five for its own name', () => {
    expect(towns().length).toBeGreaterThan(1_000)
    expect(towns().filter((town) => !inTopFive(town, town.name)).map(({ label }) => label)).toEqual([])
  })

  test('and with one typo, unless that spells or starts the name of another place', () => {
    const random = seeded(4)
    const { abroad, layer } = readExtracts()
    const taken = new Set([...allPlaces().flatMap(({ name }) => [name, ...shortNamesOf(name)]), ...layer.places.flatMap(({ otherNames = [] }) => otherNames), ...abroad].map(keyOf))
    const starts = new Set([...taken].flatMap((key) => [2, 3, 4, 5].map((length) => key.slice(0, length))))
    // Some typos are as near to five larger places: "staford" could be Stafford, Stamford, Salford and more.
    const isCrowded = (typo) => suggestPlaces(typo).slice(0, 5).filter(({ label }) => withinEdits(typo, keyOf(label.split(',')[0]), 1, true)).length === 5
    const misses = towns().flatMap((town) => {
      const key = keyOf(town.name)
      const at = Math.floor(random() * (key.length - 1))
      const letter = String.fromCharCode(97 + Math.floor(random() * 26))
      const [start, end] = [key.slice(0, at), key.slice(at + 1)]
      return [start + end, start + letter + end, start + letter + key.slice(at), start + key[at + 1] + key[at] + key.slice(at + 2)]
        .filter((typo) => typo.length > 2 && !taken.has(typo) && !starts.has(typo) && !inTopFive(town, typo) && !isCrowded(typo)).map((typo) => `${typo} for ${town.label}`)
    })
    expect(misses).toEqual([])
  })

  test('no two places share an id or a label', () => {
    for (const field of ['id', 'label']) {
      const seen = new Set()
      expect(allPlaces().filter((place) => seen.has(place[field]) || !seen.add(place[field])).map(({ label }) => label)).toEqual([])
    }
  })

  test('only a council has a comma in its name', () => {
    expect(allPlaces().filter(({ name, kind }) => kind !== 'borough' && name.includes(',')).map(({ label }) => label)).toEqual([])
  })

  test('every place is inside its own bounds, which are on the grid', () => {
    expect(allPlaces().filter((place) => !withinBounds(place, place.bounds) || widenBounds(place.bounds).north !== place.bounds.north).map(({ label }) => label)).toEqual([])
  })

  test('a place is found again by its id, and by its label at its point', () => {
    expect(sample().filter((place) => placeById(place.id)?.label !== place.label || placeNamedAt(place.label, place)?.id !== place.id).map(({ label }) => label)).toEqual([])
    expect(placeNamedAt('Newport', { lat: 50.7, lng: -1.29 }).label).toBe('Newport, Isle of Wight')
    expect(placeNamedAt('Leeds', { lat: 53.8, lng: -1.55 }).kind).toBe('city')
    expect(placeNamedAt('Leeds', { lat: 57, lng: -4 })).toBeUndefined()
    expect(placeNamedAt('York', { lat: 53.8, lng: -1.55 })).toBeUndefined()
    expect(['', 'leeds', 'LS6-9ZZ', 'leeds_57.00_-4.00'].map(placeById)).toEqual([undefined, undefined, undefined, undefined])
  })

  test('typing a label out offers its place', () => {
    expect(sample().filter((place) => !inTopFive(place, place.label)).map(({ label }) => label)).toEqual([])
  })

  test.each([
    ['London', ['UB8 1UW', 'RM1 3BD', 'EN1 3XA', 'CR0 1EA'], ['AL1 3JE', 'SL1 2EJ']],
    ['Leeds', ['LS6 1AN', 'LS11 0ES', 'LS15 8GB'], ['BD1 1HY', 'WF1 2HQ']],
    ['Harrogate', ['HG1 2SG', 'HG2 7SX'], ['HG4 1DD', 'LS22 6NE']],
  ])('%s\'s bounds hold its own postcodes and not its neighbours\'', async (q, inside, outside) => {
    const { bounds } = await first(q)
    expect([...inside, ...outside].filter((postcode) => withinBounds(locatePostcode(postcode).point, bounds))).toEqual(inside)
  })

  test('a suburb reaches about as far as the next, so Soho is smaller than Wimbledon', async () => {
    expect((await first('Soho')).bounds).toEqual({ south: 51.5, west: -0.15, north: 51.52, east: -0.12 })
    expect((await first('Wimbledon')).bounds).toEqual({ south: 51.4, west: -0.23, north: 51.44, east: -0.18 })
  })

  test('each of our own neighbourhoods, universities and stations is there, and in its town', () => {
    const misses = readExtracts().localKnowledge.places.filter((row) => {
      const place = placeNamedAt(row.kind === 'station' ? `${row.name.replace(/ Station$/, '')} station` : row.name, row)
      return !place || milesBetween(place, row) > 0.6 || (row.town && !place.label.includes(row.town))
    })
    expect(misses.map(({ name }) => name)).toEqual([])
  })

  test('a place keeps the id of the source that first had it when our own table moves or respells it', async () => {
    expect(await first('Roundhay')).toMatchObject({ id: 'roundhay_53.86_-1.48', lat: 53.838, lng: -1.505 })
    expect(placeById((await first('Gorbals')).id)).toMatchObject({ id: expect.stringMatching(/^the-gorbals_/), label: 'Gorbals, Glasgow' })
  })

  test.each([
    [53.82, -1.58, 'Headingley, Leeds'],
    [53.8, -1.55, 'Leeds'],
    [51.46, -0.14, 'Clapham, London'],
    [53.99, -1.54, 'Harrogate, North Yorkshire'],
    [55.13, -6.67, 'Coleraine, Northern Ireland'],
    [51.54, -0.1, 'Islington, London'],
    [51.48, -0.01, 'Greenwich, London'],
    [51.47, -0.09, 'Camberwell, London'],
    [51.53, -0.14, 'Euston, London'],
    [53.8, -1.54, 'Leeds'],
    [53.81, -1.56, 'Hyde Park, Leeds'],
    [51.48, -3.21, 'Canton, Cardiff'],
    [55.86, -4.21, 'Dennistoun, Glasgow'],
    [54.57, -5.95, 'Malone, Belfast'],
    [51.46, -0.97, 'Reading, Berkshire'],
  ])('the area at %d, %d is %s', (lat, lng, name) => expect(areaNameAt({ lat, lng })).toBe(name))

  test('no area is named after a street, a campus, a landmark, a note in the data or a misspelt suburb', () => {
    const names = new Set(allPlaces().map(({ area }) => area?.name))
    const wanted = ['Armley, Leeds', 'Canary Wharf, London']
    const unwanted = ['Arley, Leeds', 'Canal Wharf, Leeds', 'Buckingham Palace, London', 'Stobcross (historical), Glasgow', 'Lark Lane, Liverpool', 'University of Sussex, Brighton', 'Llandaf, Cardiff']
    expect([...wanted, ...unwanted].filter((name) => names.has(name))).toEqual(wanted)
  })
})
