import path from 'node:path'
import { OperatorError } from '@/errors'
import type { PlaceSource } from '@/models/PlaceLayer'
import type { Progress } from '@/setup/commands/progress'
import { groupBy } from '@/lists'
import type { Layer, SourcePlace } from '../format'
import { buildTable } from '../postcodeTable'
import type { ImportChoices } from '../sources/officialFormat'
import { findFiles } from './findFiles'
import { FORMATS, readRows, recognise, type KnownFile } from './readCsv'

export interface Download { source: PlaceSource, title: string, layer: Layer, rows: number, skipped: number }

const PROGRESS_ROWS = 10_000

const notOfficial = (name: string, verb: string): OperatorError =>
  new OperatorError(`${name} ${verb} ${new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(FORMATS.map(({ title }) => title))} as CSV.`)

/** Downloads also hold look-up tables, which are passed over. A stranger among the records themselves is a file gone wrong. */
const knownFilesAt = async (given: string): Promise<KnownFile[]> => {
  const files = await findFiles(given)
  const known: KnownFile[] = []
  const strangers: string[] = []
  for (const file of files) {
    const recognised = await recognise(file)
    if (recognised) {
      known.push(recognised)
    } else {
      strangers.push(file.name)
    }
  }
  const folders = new Set(known.filter(({ name }) => !/header/i.test(path.basename(name))).map(({ name }) => path.dirname(name)))
  const stranger = strangers.find((name) => name === given || folders.has(path.dirname(name)))
  if (stranger || known.length === 0) {
    throw stranger ? notOfficial(stranger, 'is not') : notOfficial(given, 'does not hold')
  }
  return known
}

/** Reads official downloads into one layer for each source. Every file is known before any is read. */
export const readDownloads = async (paths: string[], choices: ImportChoices, progress: Progress): Promise<Download[]> => {
  const files: KnownFile[] = []
  for (const given of paths) {
    files.push(...await knownFilesAt(given))
  }
  const downloads: Download[] = []
  for (const [{ source, title }, ofSource] of groupBy(files, ({ format }) => format)) {
    const table = buildTable()
    const places: SourcePlace[] = []
    let [rows, skipped] = [0, 0]
    for (const [done, file] of ofSource.entries()) {
      await readRows(file, choices, (found) => {
        if (!found) {
          skipped++
        } else if ('postcode' in found) {
          table.add(found)
        } else {
          places.push(found)
        }
        if (rows++ % PROGRESS_ROWS === 0) {
          progress(`Reading ${title}: file ${done + 1} of ${ofSource.length}, ${rows.toLocaleString('en-GB')} rows`)
        }
      })
    }
    if (rows === 0) {
      throw new OperatorError(`${ofSource[0]?.name} has the header of ${title} but no records.`)
    }
    downloads.push({ source, title, layer: { places, postcodes: table.finish(), official: true }, rows, skipped })
  }
  return downloads
}
