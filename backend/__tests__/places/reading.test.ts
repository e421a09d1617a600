import { rm } from 'node:fs/promises'
import path from 'node:path'
import fc from 'fast-check'
import { zipSync } from 'fflate'
import { readDownloads } from '@/services/places/importing/readDownloads'
import { buildTable, postcodeAt, rowsStarting } from '@/services/places/postcodeTable'
import { readGridPoint } from '@/services/places/sources/nationalGrid'
import { CODE_POINT, ONSPD, ONSPD_2025, OPEN_NAMES, scratchFolder, writeFiles } from './officialFiles'

let scratch
beforeAll(async () => scratch = await scratchFolder())
afterAll(() => rm(scratch, { recursive: true }))

const rowsOf = (table) => Array.from(table.keys, (_key, row) => postcodeAt(table, row))

const readAt = async (given, choices = {}) =>
  (await readDownloads([given], choices, () => undefined)).map(({ source, layer }) => ({ source, places: layer.places, postcodes: rowsOf(layer.postcodes) }))

const read = async (content, choices?) => readAt(path.join(await writeFiles(scratch, { download: content }), 'download'), choices)

const zip = (files, level: 0 | 6 = 6) => zipSync(Object.fromEntries(Object.entries<string>(files).map(([name, text]) => [name, Buffer.from(text)])), { level })

test('the National Grid is converted to within a few metres', () => {
  // Ordnance Survey's own worked example, Caister water tower.
  const { lat, lng } = readGridPoint('651409.903', '313177.270')
  expect(lat).toBeCloseTo(52.65798, 4)
  expect(lng).toBeCloseTo(1.71605, 4)
})

test('Code-Point Open gives each postcode that has a position, with its nation', async () => {
  const [{ source, postcodes }] = await read(CODE_POINT)
  expect(source).toBe('code-point')
  expect(postcodes.map(({ postcode, nation }) => `${postcode} ${nation}`)).toEqual(['CH1 9ZZ wales', 'LS6 1AN england', 'LS6 9ZY england', 'LS69 9ZZ england'])
})

test.each([['older', ONSPD], ['newer', ONSPD_2025]])('the ONS directory with the %s header gives Northern Ireland only on request', async (_age, file) => {
  expect((await read(file))[0].postcodes).toEqual([{ postcode: 'LS6 8ZZ', lat: expect.closeTo(53.82, 4), lng: expect.closeTo(-1.57, 4), nation: 'england', retired: true }])
  expect((await read(file, { northernIreland: true }))[0].postcodes[0]).toMatchObject({ postcode: 'BT7 9ZZ', nation: 'northernIreland', retired: false })
})

test('OS Open Names gives settlements, campuses and stations, in English first, and no roads', async () => {
  const [{ places }] = await read(OPEN_NAMES)
  expect(places.map(({ name, kind }) => `${name}: ${kind}`)).toEqual(['Leeds: city', 'Headingley: area', 'Zennor Fold: area', 'Zedwater: village', 'Zennor University: area', 'Leeds: station'])
  expect(places[3]).toMatchObject({ otherNames: ['Pentre Dŵr Zed'], council: 'Powys' })
})

describe.each([['Code-Point Open', CODE_POINT], ['the ONS directory', ONSPD], ['OS Open Names', OPEN_NAMES]])('%s', (_title, file) => {
  const text = file.replace('\uFEFF', '')
  const separatedBy = (separator) => text.replace(/"[^"]*"|,/g, (part) => part === ',' ? separator : part)

  test.each([
    ['without quotes', text.replace(/"([^",]*)"/g, '$1')],
    ['with semicolons and decimal commas', separatedBy(';').replace(/(\d)\.(\d)/g, '$1,$2')],
    ['as UTF-16 with tabs', Buffer.from(`\uFEFF${separatedBy('\t')}`, 'utf16le')],
    ['with a title and empty rows', `Downloaded in May,,\n,,,\n${text.replace(/\r?\n/g, '\n\n')},,,,\n`],
    ['with mixed line ends', text.replace(/\r?\n/g, '\n').replace('\n', '\r\n')],
    ['with no last line end', text.trimEnd()],
    ['zipped with its documents', zip({ 'Data/a.csv': text, 'Doc/lookup.csv': 'code,name\n1,x\n', 'Doc/readme.txt': 'Hello', '__MACOSX/Data/._a.csv': 'x' })],
  ])('reads the same %s', async (_how, saved) => expect(await read(saved)).toEqual(await read(file)))

  test('is refused by name when cut off in a row', async () => {
    for (const lost of [15, 25, 40]) {
      await expect(read(text.trimEnd().slice(0, -lost))).rejects.toThrow(/download.*cut off/)
    }
  })
})

test.each([
  ['another table', 'name,rent\nFlat,900\n', /download is not OS Code-Point Open, ONS Postcode Directory or OS Open Names/],
  ['an empty file', '', /download is not/],
  ['a picture', Buffer.from([0xFF, 0xD8, 0xFF, 0xE0, 0, 0x22, 0, 1]), /download is not/],
  ['a header alone', ONSPD.split('\n')[0], /has the header of ONS Postcode Directory but no records/],
  ['a zip of something else', zip({ 'sheet.xml': '<x/>' }), /download does not hold/],
  ['half a zip', zip({ 'a.csv': CODE_POINT }).slice(0, 120), /download is a zip that is cut off/],
  ['a zip with a byte changed', Buffer.from(Buffer.from(zip({ 'a.csv': CODE_POINT }, 0)).toString('latin1').replace('429500', '429501'), 'latin1'), /a\.csv is cut off or damaged/],
  ['an empty file among the records', zip({ 'Data/a.csv': CODE_POINT, 'Data/b.csv': '' }), /b\.csv is not/],
  ['a position at sea', CODE_POINT.replace('428000', '9428000'), /row 2, has "9428000 436000" where a position in the UK should be/],
  ['a broken first row', CODE_POINT.replace('LS6 1AN', 'Leeds'), /row 1, has "Leeds" where a postcode should be/],
  ['names saved in another encoding', Buffer.from(OPEN_NAMES.slice(1).replace('Zennor Fold', 'Zénnor'), 'latin1'), /row 3.*CSV UTF-8/],
])('%s is refused, and the cause is named', (_what, content, cause) => expect(read(content)).rejects.toThrow(cause))

test('a folder can hold all three, zipped or not', async () => {
  const folder = await writeFiles(scratch, { 'a.zip': zip({ 'ls.csv': CODE_POINT }), 'ons/b.CSV': ONSPD, 'names/c.csv': OPEN_NAMES, 'licence.txt': 'Open' })
  expect((await readAt(folder)).map(({ source }) => source).sort()).toEqual(['code-point', 'onspd', 'open-names'])
  await expect(readAt(path.join(folder, 'absent'))).rejects.toThrow(/no file or folder at .*absent/)
})

test('a postcode table finds every postcode put in it, and keeps the last of a repeat', () => {
  const postcode = fc.stringMatching(/^[A-BZ]{1,2}[019][09AZ]? [09][AZ]{2}$/)
  fc.assert(fc.property(fc.array(fc.tuple(postcode, fc.integer({ min: 50, max: 60 })), { maxLength: 60 }), (rows) => {
    const builder = buildTable()
    rows.forEach(([each, lat]) => builder.add({ postcode: each, lat, lng: 0, nation: 'wales' }))
    const table = builder.finish()
    expect(table.keys).toHaveLength(new Map(rows).size)
    for (const [each, lat] of new Map(rows)) {
      expect(rowsOf(table).slice(...rowsStarting(table, each))).toEqual([{ postcode: each, lat, lng: 0, nation: 'wales', retired: false }])
    }
  }), { seed: 3, numRuns: 40 })
})
