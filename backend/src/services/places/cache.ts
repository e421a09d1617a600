// Keeps each compiled gazetteer on disk under a version made from everything that went into it, the compiler included.
import { createHash, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdir, readdir, readFile, rename, rm, stat, utimes, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { deserialize } from 'node:v8'
import { Worker } from 'node:worker_threads'
import { cachePath, workerPath } from '@/config/paths'
import { describeError, logger } from '@/logger'
import type { CompileOrder } from './compile/gazetteer.worker'
import type { Gazetteer, Layer } from './format'
import { EXTRACTS_FOLDER } from './sources/extracts'
import { findMailwoman } from './sources/mailwomanPackage'

export interface Imports {
  /** Changes whenever the layers do. */
  digests: string[]
  read: () => Promise<Layer[]>
}

export interface Edition { version: string, gazetteer: Gazetteer }

/** Starts the version of whatever holds the package's data, so that all of it can go when the package does. */
const WITH_PACKAGE = 'mailwoman-'
const VERSIONS_KEPT = 6

const folderOf = (version: string): string => cachePath('places', version)
const fileOf = (version: string): string => path.join(folderOf(version), 'gazetteer.bin')

const versionOf = async (mailwomanFolder: string | undefined, digests: string[]): Promise<string> => {
  const extracts = (await readdir(EXTRACTS_FOLDER)).filter((name) => name.endsWith('.json')).sort().map((name) => path.join(EXTRACTS_FOLDER, name))
  const hash = createHash('sha256').update(JSON.stringify([process.versions.v8, digests]))
  for (const file of [workerPath('gazetteer'), ...extracts, ...mailwomanFolder ? [path.join(mailwomanFolder, 'package.json')] : []]) {
    hash.update(await readFile(file))
  }
  return (mailwomanFolder ? WITH_PACKAGE : '') + hash.digest('hex').slice(0, 16)
}

const compile = async (order: CompileOrder): Promise<Uint8Array> => {
  const [bytes] = await once(new Worker(workerPath('gazetteer'), { workerData: order }), 'message')
  return bytes
}

const readCached = async (version: string): Promise<Gazetteer> => deserialize(await readFile(fileOf(version)))

/** Other processes share the cache, so the file appears whole or not at all. */
const writeCached = async (version: string, bytes: Uint8Array): Promise<void> => {
  const unfinished = `${fileOf(version)}.${randomUUID()}`
  await mkdir(folderOf(version), { recursive: true })
  await writeFile(unfinished, bytes)
  await rename(unfinished, fileOf(version))
}

const prune = async (inUse: string): Promise<void> => {
  await utimes(folderOf(inUse), new Date(), new Date())
  const versions = await Promise.all((await readdir(cachePath('places'))).map(async (version) => ({ version, used: (await stat(folderOf(version))).mtimeMs })))
  const unwanted = versions.sort((a, b) => b.used - a.used)
    .filter(({ version }, age) => version !== inUse && (age >= VERSIONS_KEPT || (version.startsWith(WITH_PACKAGE) && !inUse.startsWith(WITH_PACKAGE))))
  await Promise.all(unwanted.map(({ version }) => rm(folderOf(version), { recursive: true, force: true })))
}

const carryOnWithoutCache = (error: unknown): void => void logger.warn('place cache not updated', describeError(error))

/** The gazetteer for what is bundled and imported, compiled first if need be. Gives nothing if that is still the version `held`. */
export const openEdition = async (imports: Imports, held?: string): Promise<Edition | undefined> => {
  const mailwomanFolder = findMailwoman()
  const version = await versionOf(mailwomanFolder, imports.digests)
  if (version === held) {
    return undefined
  }
  const gazetteer = await readCached(version).catch(async () => {
    const bytes = await compile({ mailwomanFolder, imported: await imports.read() })
    await writeCached(version, bytes).catch(carryOnWithoutCache)
    return deserialize(bytes) as Gazetteer
  })
  await prune(version).catch(carryOnWithoutCache)
  return { version, gazetteer }
}
