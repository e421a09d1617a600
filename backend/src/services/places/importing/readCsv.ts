// Knows an official file by its content, as downloaded or as a spreadsheet saved it again, and reads its rows.
import { Writable, type Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { parse, type Options } from 'csv-parse'
import { parse as parseWhole } from 'csv-parse/sync'
import { OperatorError } from '@/errors'
import type { SourcePlace } from '../format'
import type { PostcodeRow } from '../postcodeTable'
import { codePoint } from '../sources/codePoint'
import { BadCell, type ImportChoices, type OfficialFormat } from '../sources/officialFormat'
import { onspd } from '../sources/onspd'
import { openNames } from '../sources/openNames'
import type { CsvFile } from './findFiles'

export const FORMATS = [codePoint, onspd, openNames] as OfficialFormat[]

export interface KnownFile extends CsvFile { format: OfficialFormat, delimiter: string }

const DELIMITERS = [',', ';', '\t', '|']
const HEAD_BYTES = 16_384
/** A first row with no more cells than this is a title. */
const TITLE_CELLS = 3
const CSV: Options = { bom: true, record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, relax_quotes: true, max_record_size: 65_536 }
const LINE_ENDS = new Set([0x0A, 0x0D, 0x00])

interface Layout { positions: Record<string, number>, width: number }

const layoutFrom = ({ headings }: OfficialFormat, header: string[]): Layout | undefined => {
  const plain = header.map((heading) => heading.toLowerCase().replace(/[^a-z\d]/g, ''))
  const positions = Object.entries(headings).map(([column, pattern]) => [column, plain.findIndex((heading) => pattern.test(heading))] as const)
  return positions.every(([, at]) => at >= 0) ? { positions: Object.fromEntries(positions), width: plain.findLastIndex(Boolean) + 1 } : undefined
}

const unreadable = (file: CsvFile) => (error: Error): never => {
  throw error instanceof OperatorError ? error : new OperatorError(`${file.name} is cut off or damaged (${error.message.split('\n')[0]?.slice(0, 120)}).`)
}

const headOf = async (stream: Readable): Promise<Buffer> => {
  let head = Buffer.alloc(0)
  for await (const chunk of stream) {
    head = Buffer.concat([head, chunk])
    if (head.length >= HEAD_BYTES) {
      break
    }
  }
  return head.subarray(0, HEAD_BYTES)
}

/** The format in which one of a file's first rows is a header or a record, if any. */
export const recognise = async (file: CsvFile): Promise<KnownFile | undefined> => {
  const head = await file.open().then(headOf).catch(unreadable(file))
  for (const delimiter of DELIMITERS) {
    const rows: string[][] = parseWhole(head, { ...CSV, delimiter, skip_records_with_error: true })
    const format = FORMATS.find((each) => rows.some((row) => layoutFrom(each, row) ?? each.headless?.isRow(row)))
    if (format) {
      return { ...file, format, delimiter }
    }
  }
  return undefined
}

/** Hands over what each row gives. Any row that is not sound stops it, by name and number. */
export const readRows = async (file: KnownFile, choices: ImportChoices, take: (found: PostcodeRow | SourcePlace | undefined) => void): Promise<void> => {
  const { format, delimiter } = file
  let layout: Layout | undefined
  let row: string[] = []
  let number = 0
  let lastByte = 0
  const cell = (column: string): string => row[layout?.positions[column] ?? -1]?.trim() ?? ''

  const readRow = (): void => {
    if (!layout) {
      const header = layoutFrom(format, row)
      const isRecord = !header && row.filter((text) => text.trim()).length > TITLE_CELLS
      layout = isRecord && format.headless ? layoutFrom(format, format.headless.header) : header
      if (!isRecord || !layout) {
        return
      }
    }
    try {
      take(format.read(cell, choices))
    } catch (error) {
      // Files that were joined end to end repeat their header.
      if (row.some((text) => text.trim()) && !layoutFrom(format, row)) {
        throw error instanceof BadCell ? new OperatorError(`${file.name}, row ${number}, ${error.message}. It may be cut off, or not be ${format.title}.`) : error
      }
    }
  }

  const rows = new Writable({
    objectMode: true,
    write: (next: string[], _encoding, done) => {
      try {
        [row, number] = [next, number + 1]
        done(void readRow())
      } catch (error) {
        done(error as Error)
      }
    },
  })
  const bytes = (await file.open()).on('data', (chunk: Buffer) => lastByte = chunk.at(-1) ?? lastByte)
  await pipeline(bytes, parse({ ...CSV, delimiter }), rows).catch(unreadable(file))
  if (!LINE_ENDS.has(lastByte) && row.length < (layout?.width ?? 0)) {
    throw new OperatorError(`${file.name} is cut off in row ${number}.`)
  }
}
