// Small files in the layouts of the three official downloads. Their postcodes and places are invented.
import { mkdir, mkdtemp, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

export const codePointRow = (postcode, east, north, quality = 10, country = 'E92000001') =>
  `"${postcode}",${quality},${east},${north},"${country}","E19000001","E18000003","","E08000035","E05011397"`

export const CODE_POINT = [
  codePointRow('LS6 1AN', 429_500, 435_500),
  codePointRow('LS6 9ZY', 428_000, 436_000),
  codePointRow('LS699ZZ', 428_200, 436_300),
  codePointRow('LS6 9ZX', 0, 0, 90),
  codePointRow('CH1 9ZZ', 337_000, 367_000, 10, 'W92000004'),
].join('\r\n') + '\r\n'

const ONSPD_ROWS = [
  '"LS6 8ZZ","LS6  8ZZ","LS6 8ZZ","198001","199606","E92000001",53.820001,-1.570002,"E01000001"',
  '"BT7 9ZZ","BT7  9ZZ","BT7 9ZZ","198001","","N92000002",54.577001,-5.921002,"N01000001"',
  '"JE2 9ZZ","JE2  9ZZ","JE2 9ZZ","198001","","L93000001",99.999999,0.000000,"L99999999"',
  '"LS6 7ZZ","LS6  7ZZ","LS6 7ZZ","202401","","",99.999999,0.000000,""',
]

export const ONSPD = ['pcd,pcd2,pcds,dointr,doterm,ctry,lat,long,lsoa21', ...ONSPD_ROWS, ''].join('\n')
export const ONSPD_2025 = ['pcd7,pcd8,pcds,dointr,doterm,ctry25cd,lat,long,lsoa21cd', ...ONSPD_ROWS, ''].join('\n')

export const openNamesRow = ({ id, name, type, x, y, half = 600, second = ',', language = '', town = '', council = 'Leeds' }) => [
  `osgb${id}`,
  `http://data.ordnancesurvey.co.uk/id/${id}`,
  name,
  language,
  second,
  'populatedPlace',
  type,
  x,
  y,
  15_000,
  25_000,
  x - half,
  y - half,
  x + half,
  y + half,
  'LS6',
  '',
  town,
  '',
  '',
  council,
  '',
  '',
  '',
  '',
  '',
  'Yorkshire and the Humber',
  '',
  'England',
  '',
  '',
  '',
  '',
].join(',')

export const OPEN_NAMES = '\uFEFF' + [
  { id: 1, name: 'Leeds', type: 'City', x: 429_700, y: 433_900, half: 7_000 },
  { id: 2, name: 'Headingley', type: 'Suburban Area', x: 427_300, y: 436_400, town: 'Leeds' },
  { id: 3, name: 'Zennor Fold', type: 'Suburban Area', x: 428_100, y: 436_100, town: 'Leeds' },
  { id: 4, name: 'Pentre Dŵr Zed', language: 'cym', second: 'Zedwater,eng', type: 'Village', x: 300_000, y: 300_000, council: 'Powys - Powys' },
  { id: 5, name: 'Zennor Road', type: 'Named Road', x: 428_100, y: 436_100 },
  { id: 6, name: 'Zennor University', type: '"Further Education,Higher or University Education"', x: 429_000, y: 435_000, town: 'Leeds' },
  { id: 7, name: 'Leeds', type: 'Railway Station', x: 429_800, y: 433_200, town: 'Leeds' },
].map(openNamesRow).join('\r\n') + '\r\n'

export const scratchFolder = () => mkdtemp(path.join(tmpdir(), 'latchkey-places-'))

/** Writes files under a new folder inside `parent`, and gives that folder. */
export const writeFiles = async (parent, files) => {
  const folder = await mkdtemp(path.join(parent, 'files-'))
  for (const [name, content] of Object.entries<string | Uint8Array>(files)) {
    await mkdir(path.dirname(path.join(folder, name)), { recursive: true })
    await writeFile(path.join(folder, name), content)
  }
  return folder
}
