// Opens downloads as they come: a CSV file, a zip, or a folder of either.
import { createReadStream } from 'node:fs'
import { readdir, stat } from 'node:fs/promises'
import path from 'node:path'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { promisify } from 'node:util'
import { crc32 } from 'node:zlib'
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl'
import { OperatorError } from '@/errors'

export interface CsvFile {
  /** Its path, through any zip that holds it. */
  name: string
  open: () => Promise<Readable>
}

/** Leaves out the hidden copies that macOS adds. */
const isCsv = (name: string): boolean => /(^|[\\/])[^.\\/][^\\/]*\.csv$/i.test(name)

const openZip = promisify<string, Options, ZipFile>(yauzl.open)

/** yauzl checks an entry's length but not its checksum. */
const checked = async function* (entry: Entry, chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let checksum = 0
  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum)
    yield chunk
  }
  if (checksum !== entry.crc32) {
    throw new Error('its checksum is wrong')
  }
}

const filesInZip = async (file: string): Promise<CsvFile[]> => {
  // It stays open until the command ends, since each entry is read later.
  const zip = await openZip(file, { autoClose: false })
  const entries: Entry[] = []
  await new Promise((resolve, reject) => zip.on('entry', (entry: Entry) => entries.push(entry)).on('end', resolve).on('error', reject))
  const openEntry = promisify<Entry, Readable>(zip.openReadStream.bind(zip))
  return entries.filter(({ fileName }) => isCsv(fileName))
    .map((entry) => ({ name: path.join(file, entry.fileName), open: async () => Readable.from(checked(entry, await openEntry(entry))) }))
}

const filesInFile = async (file: string): Promise<CsvFile[]> => {
  if ((await buffer(createReadStream(file, { end: 3 }))).toString('latin1') !== 'PK\u0003\u0004') {
    return [{ name: file, open: async () => createReadStream(file) }]
  }
  return filesInZip(file).catch(() => {
    throw new OperatorError(`${file} is a zip that is cut off or damaged. Download it again.`)
  })
}

/** The CSV files at a path, in order of name. */
export const findFiles = async (given: string): Promise<CsvFile[]> => {
  const found = await stat(given).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(code === 'ENOENT' ? `There is no file or folder at ${given}.` : `Cannot open ${given} (${code}).`)
  })
  const names = found.isDirectory() && (await readdir(given, { recursive: true })).filter((name) => isCsv(name) || /\.zip$/i.test(name))
  const files = []
  for (const file of names ? names.map((name) => path.join(given, name)) : [given]) {
    files.push(...await filesInFile(file))
  }
  return files.sort((a, b) => a.name.localeCompare(b.name))
}
