// Millions of postcodes as sorted columns of numbers, 13 bytes each, which load without being parsed.
import { NATIONS, type Nation } from '@latchkey/contract/choices'
import type { Point } from '@latchkey/contract/rules/geometry'
import { firstNotBefore } from '@/lists'

export interface PostcodeTable { keys: Uint32Array, lats: Float32Array, lngs: Float32Array, flags: Uint8Array }

export interface PostcodeRow extends Point { postcode: string, nation: Nation, retired?: boolean }

/** The flags hold the nation's position in NATIONS, and this bit. */
const RETIRED = 4

const DIGITS = '0123456789'
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'

/** What can stand in each of a postcode's seven slots. A key is those slots read as one number, so keys sort as postcodes do. */
const SLOTS = [LETTERS, ` ${LETTERS}`, DIGITS, ` ${DIGITS}${LETTERS}`, DIGITS, LETTERS, LETTERS]

/** How many keys a sector spans. */
export const SECTOR_KEYS = LETTERS.length ** 2

const PARTS = /^([A-Z]{1,2})(\d[A-Z\d]?) (\d[A-Z]{2})$/

/** The key of a postcode written as "LS6 1AN". */
export const postcodeKey = (postcode: string): number | undefined => {
  const [, area, district, inward] = PARTS.exec(postcode) ?? []
  const slots = area && district && area.padEnd(2) + district.padEnd(2) + inward
  return slots ? SLOTS.reduce((key, choices, slot) => key * choices.length + choices.indexOf(slots.charAt(slot)), 0) : undefined
}

const postcodeOfKey = (key: number): string => {
  let rest = key
  const characters = SLOTS.reduceRight((text, choices) => {
    const character = choices.charAt(rest % choices.length)
    rest = Math.floor(rest / choices.length)
    return character.trim() + text
  }, '')
  return `${characters.slice(0, -3)} ${characters.slice(-3)}`
}

export const pointAt = (table: PostcodeTable, row: number): Point => ({ lat: table.lats[row] ?? 0, lng: table.lngs[row] ?? 0 })

export const isRetired = (table: PostcodeTable, row: number): boolean => ((table.flags[row] ?? 0) & RETIRED) !== 0

export const postcodeAt = (table: PostcodeTable, row: number): PostcodeRow => ({
  postcode: postcodeOfKey(table.keys[row] ?? 0),
  ...pointAt(table, row),
  nation: NATIONS[(table.flags[row] ?? 0) % RETIRED] ?? 'england',
  retired: isRetired(table, row),
})

/** The rows, from and before, whose postcodes start with a sector ("LS6 1") or more. */
export const rowsStarting = ({ keys }: PostcodeTable, start: string): [number, number] => {
  const length = start.indexOf(' ') + 4
  const first = postcodeKey(start.padEnd(length, 'A')) ?? 0
  const last = postcodeKey(start.padEnd(length, 'Z')) ?? -1
  return [firstNotBefore(keys.length, (row) => (keys[row] ?? 0) < first), firstNotBefore(keys.length, (row) => (keys[row] ?? 0) <= last)]
}

/** Visits the position of every postcode in use. */
export const forEachPoint = (table: PostcodeTable, visit: (lat: number, lng: number) => void): void => {
  for (let row = 0; row < table.keys.length; row++) {
    if (!isRetired(table, row)) {
      visit(table.lats[row] ?? 0, table.lngs[row] ?? 0)
    }
  }
}

const tableOfSize = (rows: number): PostcodeTable =>
  ({ keys: new Uint32Array(rows), lats: new Float32Array(rows), lngs: new Float32Array(rows), flags: new Uint8Array(rows) })

export const NO_POSTCODES = tableOfSize(0)

const COLUMNS = ['keys', 'lats', 'lngs', 'flags'] as const

const joined = (tables: PostcodeTable[]): PostcodeTable => {
  const all = tableOfSize(tables.reduce((rows, { keys }) => rows + keys.length, 0))
  let at = 0
  for (const table of tables) {
    COLUMNS.forEach((column) => all[column].set(table[column], at))
    at += table.keys.length
  }
  return all
}

/** One sorted table from several in any order. Where a postcode repeats, the last wins. */
export const mergeTables = (tables: PostcodeTable[]): PostcodeTable => {
  const all = joined(tables)
  const { keys } = all
  const order = keys.map((_key, row) => row).sort((a, b) => (keys[a] ?? 0) - (keys[b] ?? 0) || a - b)
  const kept = order.filter((row, at) => keys[row] !== keys[order[at + 1] ?? -1])
  const merged = tableOfSize(kept.length)
  for (const column of COLUMNS) {
    const [from, to] = [all[column], merged[column]]
    kept.forEach((row, at) => to[at] = from[row] ?? 0)
  }
  return merged
}

export interface TableBuilder { add: (row: PostcodeRow) => void, finish: () => PostcodeTable }

const BLOCK_ROWS = 2 ** 16

/** Collects rows in any order. One that is no postcode is left out. */
export const buildTable = (): TableBuilder => {
  const blocks: PostcodeTable[] = []
  let block = NO_POSTCODES
  let used = 0
  return {
    add: ({ postcode, lat, lng, nation, retired }) => {
      const key = postcodeKey(postcode)
      if (key === undefined) {
        return
      }
      if (used === block.keys.length) {
        blocks.push(block)
        block = tableOfSize(BLOCK_ROWS)
        used = 0
      }
      block.keys[used] = key
      block.lats[used] = lat
      block.lngs[used] = lng
      block.flags[used++] = NATIONS.indexOf(nation) + (retired ? RETIRED : 0)
    },
    finish: () => mergeTables([...blocks, { keys: block.keys.subarray(0, used), lats: block.lats.subarray(0, used), lngs: block.lngs.subarray(0, used), flags: block.flags.subarray(0, used) }]),
  }
}
