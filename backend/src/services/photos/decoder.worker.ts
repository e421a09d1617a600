// The process in which uploads are read, one at a time. Whatever a file does to it, the server carries on.
import { once } from 'node:events'
import { writeFile } from 'node:fs/promises'
import { Worker } from 'node:worker_threads'
import { fileTypeFromBuffer } from 'file-type'
import sharp from 'sharp'
import { workerPath } from '@/config/paths'
import { encodeSizes, type EncodedSizes } from './encode'

/** Sent after the pieces of the file that it is about. */
export interface Task { mostPixels: number, mostMemory: number }

/** A photo with more pixels than its task allows is only measured. */
export type Outcome = { sizes: EncodedSizes } | { pixels: number } | { fault: 'notAPhoto' | 'damagedPhoto' | 'outOfMemory' }

const ACCEPTED = ['jpg', 'png', 'apng', 'webp', 'avif', 'heic']
const WATCH_MS = 20

const convertHeic = async (bytes: Uint8Array): Promise<EncodedSizes | undefined> => {
  let sizes: EncodedSizes | undefined
  await once(new Worker(workerPath('heic'), { workerData: bytes }).on('message', (made) => sizes = made), 'exit')
  return sizes
}

const convert = async (bytes: Uint8Array, { mostPixels }: Task): Promise<Outcome> => {
  // The type is judged first, so that an upload never reaches sharp's readers of other formats, such as SVG.
  if (!ACCEPTED.includes((await fileTypeFromBuffer(bytes))?.ext ?? '')) {
    return { fault: 'notAPhoto' }
  }
  // Mere warnings are let through, since some phones' own photos raise them.
  const original = sharp(bytes, { failOn: 'error', limitInputPixels: false })
  const { width, height, compression } = await original.metadata()
  if (width * height > mostPixels) {
    return { pixels: width * height }
  }
  const sizes = await (compression === 'hevc' ? convertHeic(bytes) : encodeSizes(original))
  return sizes ? { sizes } : { fault: 'damagedPhoto' }
}

/** `process.exit` would wait for the decoder to finish. */
const die = (): boolean => process.kill(process.pid, 'SIGKILL')

const run = (bytes: Uint8Array, task: Task): void => {
  // Decoding is on other threads, which leaves this one free to watch it.
  const watch = setInterval(() => process.memoryUsage.rss() > task.mostMemory && die(), WATCH_MS)
  void convert(bytes, task).catch((): Outcome => ({ fault: 'damagedPhoto' })).then((outcome) => {
    clearInterval(watch)
    // The pixels lie outside the heap, so they would otherwise pile up over several photos.
    process.send?.(outcome, () => setImmediate(() => globalThis.gc?.()))
  })
}

const pieces: Uint8Array[] = []
process.on('message', (message: Uint8Array | Task) => message instanceof Uint8Array ? pieces.push(message) : run(Buffer.concat(pieces.splice(0)), message))

// It ends with the server and no sooner, since a server that is told to stop first finishes its uploads.
process.on('disconnect', die).on('SIGINT', () => undefined).on('SIGTERM', () => undefined)

// When memory runs out, Linux kills this before anything else. Other systems have no such file.
await writeFile('/proc/self/oom_score_adj', '1000').catch(() => undefined)
