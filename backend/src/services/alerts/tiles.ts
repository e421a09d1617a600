// A coarse grid, about 9 miles by 10, on which homes and alerts find each other. It only narrows: the search's own rule decides.
import type { Bounds, Point } from '@latchkey/contract/rules/geometry'

const ROWS_PER_DEGREE = 8
const COLUMNS_PER_DEGREE = 4
const COLUMNS = 1_000
/** A box round the UK. No home lies beyond it, so no area needs tiles there. */
const GRID: Bounds = { south: 49, west: -10, north: 62, east: 3 }

const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most)
const rowOf = (lat: number): number => Math.floor((clamp(lat, GRID.south, GRID.north) - GRID.south) * ROWS_PER_DEGREE)
const columnOf = (lng: number): number => Math.floor((clamp(lng, GRID.west, GRID.east) - GRID.west) * COLUMNS_PER_DEGREE)
const range = (first: number, last: number): number[] => Array.from({ length: last - first + 1 }, (_, index) => first + index)

export const tileOf = ({ lat, lng }: Point): number => rowOf(lat) * COLUMNS + columnOf(lng)

/** Every tile that holds some point of the bounds. */
export const tilesUnder = ({ south, west, north, east }: Bounds): number[] =>
  range(rowOf(south), rowOf(north)).flatMap((row) => range(columnOf(west), columnOf(east)).map((column) => row * COLUMNS + column))
