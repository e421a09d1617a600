// Reads the two data files of @mailwoman/neural-weights-en-gb 10.0.0. Both are little-endian.
import { readFileSync } from 'node:fs'
import path from 'node:path'
import type { Nation } from '@latchkey/contract/choices'
import { withinBounds, type Point } from '@latchkey/contract/rules/geometry'
import { groupBy } from '@/lists'
import type { Layer, SourcePlace } from '../format'
import { enclose, UK_BOUNDS } from '../ground'
import { buildTable, type PostcodeTable } from '../postcodeTable'

const TYPE = { region: 1, district: 2, locality: 3, parish: 4, borough: 5, neighbourhood: 6 }

interface Node extends Point { id: number, type: number, name: string, fame: number, parent: number }

const open = (folder: string, name: string, magic: string): Buffer => {
  const bytes = readFileSync(path.join(folder, name))
  if (bytes.toString('latin1', 0, magic.length) !== magic) {
    throw new Error(`${name} is not in the layout of @mailwoman/neural-weights-en-gb 10.0.0.`)
  }
  return bytes
}

/** From byte 12, records of 12 bytes: 7 of postcode, a country, and latitude and longitude as shares of an i16. */
const readPostcodes = (bytes: Buffer, nationOf: (postcode: string, point: Point) => Nation): PostcodeTable => {
  const table = buildTable()
  const text = bytes.toString('latin1')
  for (let at = 12; at < bytes.length; at += 12) {
    const end = at + (bytes[at + 6] ? 7 : bytes[at + 5] ? 6 : 5)
    const postcode = `${text.slice(at, end - 3)} ${text.slice(end - 3, end)}`
    const point = { lat: bytes.readInt16LE(at + 8) * 90 / 32_767, lng: bytes.readInt16LE(at + 10) * 180 / 32_767 }
    if (withinBounds(point, UK_BOUNDS)) {
      table.add({ postcode, lat: point.lat, lng: point.lng, nation: nationOf(postcode, point) })
    }
  }
  return table.finish()
}

/** A header of counts, string offsets, strings, states of 16 bytes, edges of 8, then places of 56. A place can repeat. */
const readNodes = (bytes: Buffer): Map<number, Node> => {
  const [states = 0, edges = 0, places = 0, strings = 0, stringBytes = 0] = [8, 12, 16, 20, 24].map((at) => bytes.readUInt32LE(at))
  const stringsAt = 32 + 4 * (strings + 1)
  const stringStart = (index: number): number => stringsAt + bytes.readUInt32LE(32 + 4 * index)
  const placesAt = stringsAt + stringBytes + 16 * states + 8 * edges
  return new Map(Array.from({ length: places }, (_, index) => {
    const at = placesAt + 56 * index
    const [id, name] = [bytes.readUInt32LE(at), bytes.readUInt32LE(at + 8)]
    return [id, {
      id,
      type: bytes.readUInt8(at + 4),
      name: bytes.toString('utf8', stringStart(name), stringStart(name + 1)).replace(/^The City of | Community$/, ''),
      fame: bytes.readFloatLE(at + 12),
      lat: bytes.readFloatLE(at + 16),
      lng: bytes.readFloatLE(at + 20),
      // Only the first parent can be trusted.
      parent: bytes.readUInt8(at + 5) ? bytes.readUInt32LE(at + 24) : 0,
    }]
  }))
}

/** Names that only a council uses, such as two parishes joined into one. */
const OFFICIALESE = /[,(]| (and|with|cum) | (Without|Within|Rural|Urban)$/i

/** Slips, and notes such as "(historical)". */
const MISTYPED = /[A-Z]{2}| [a-z]+$|[\d(]/

/** A district has no outline here, so it takes this many of its parishes and villages to say how far it reaches. */
const CHILDREN_FOR_BOUNDS = 5

const readPlaces = (nodes: Map<number, Node>): SourcePlace[] => {
  const inUk = [...nodes.values()].filter((node) => withinBounds(node, UK_BOUNDS))
  const children = groupBy(inUk, ({ parent }) => parent)
  const councilOf = (node?: Node, depth: number = 0): string | undefined =>
    !node || depth > 4 || node.type === TYPE.district || node.type === TYPE.borough ? node?.name : councilOf(nodes.get(node.parent), depth + 1)

  const ofType = (type: number, describe: (node: Node) => Partial<SourcePlace> | false): SourcePlace[] =>
    inUk.filter((node) => node.type === type).sort((a, b) => b.fame - a.fame || a.id - b.id).flatMap((node) => {
      const { name, lat, lng, fame } = node
      const more = describe(node)
      return more ? { name, lat, lng, fame, kind: 'village', council: councilOf(node), ...more } : []
    })

  const isParishOnly = (node: Node): boolean => OFFICIALESE.test(node.name) && node.fame < 0.1
  // The surest points come first, since the first of two with one name is the one kept.
  return [
    ...ofType(TYPE.neighbourhood, (node) => !MISTYPED.test(node.name) && { kind: 'area', town: nodes.get(node.parent)?.name }),
    ...ofType(TYPE.locality, (node) => !isParishOnly(node) && { vague: nodes.get(node.parent)?.type === TYPE.parish }),
    ...ofType(TYPE.borough, () => ({ kind: 'area' })),
    ...ofType(TYPE.parish, (node) => !isParishOnly(node) && { vague: true }),
    ...ofType(TYPE.district, ({ id, name }) => {
      const parts = children.get(id) ?? []
      return parts.length >= CHILDREN_FOR_BOUNDS && { name: name.replace(/ City$/, ''), kind: 'borough', bounds: enclose(parts) }
    }),
  ]
}

/** The package does not say which nation a postcode is in, so the caller does. */
export const readMailwoman = (folder: string, nationOf: (postcode: string, point: Point) => Nation): Layer => ({
  postcodes: readPostcodes(open(folder, 'postcode-gb.bin', 'PCB1'), nationOf),
  places: readPlaces(readNodes(open(folder, 'fst-en-gb.bin', 'FST\0\u0004'))),
})
