// A backup is gzipped lines: a JSON header, then "collection<tab>base64 BSON" for each record, then a last line with their number.
import { createReadStream } from 'node:fs'
import { createInterface } from 'node:readline'
import { pipeline } from 'node:stream'
import { createGunzip } from 'node:zlib'
import * as z from 'zod'
import { OperatorError } from '@/errors'
import { requireKnownVersions } from '@/setup/migrations/migrate'

export interface Entry { collection: string, bson: Uint8Array }

const FORMAT = 'latchkey-backup-1'
const headerSchema = z.object({ format: z.literal(FORMAT), migrations: z.array(z.string()) })

const lastLine = (records: number): string => JSON.stringify({ records })

export const toLines = async function* (migrations: string[], entries: AsyncIterable<Entry>): AsyncGenerator<string> {
  yield `${JSON.stringify({ format: FORMAT, takenAt: new Date(), migrations })}\n`
  let records = 0
  for await (const { collection, bson } of entries) {
    records++
    yield `${collection}\t${Buffer.from(bson).toString('base64')}\n`
  }
  yield `${lastLine(records)}\n`
}

/** The records of a backup. A file that is not one, or not a whole one, throws by the end. */
export const readArchive = async function* (file: string): AsyncGenerator<Entry> {
  let records = -1
  let whole = false
  try {
    for await (const line of createInterface({ input: pipeline(createReadStream(file), createGunzip(), () => undefined) })) {
      const [collection = '', base64] = line.split('\t')
      if (records === -1) {
        requireKnownVersions(headerSchema.parse(JSON.parse(line)).migrations)
      } else if (base64) {
        yield { collection, bson: Buffer.from(base64, 'base64') }
      }
      whole = line === lastLine(records++)
    }
  } catch (error) {
    if (error instanceof OperatorError) {
      throw error
    }
    const { code, syscall } = error as NodeJS.ErrnoException
    if (syscall) {
      throw new OperatorError(`Cannot read ${file} (${code}).`)
    }
    whole = false
  }
  if (!whole) {
    throw new OperatorError(`${file} is not a whole backup: it is cut off, damaged or some other kind of file.`)
  }
}
