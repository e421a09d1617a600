// Converts one HEIC photo and ends. The decoder blocks its thread, and never gives memory back while it lives.
import { parentPort, workerData } from 'node:worker_threads'
import decode from 'heic-decode'
import sharp from 'sharp'
import { encodeSizes } from './encode'

export interface HeicTask { bytes: Uint8Array, page: number }

const { bytes, page } = workerData as HeicTask
const picture = await (await decode.all({ buffer: bytes }))[page]?.decode()
parentPort?.postMessage(picture && await encodeSizes(sharp(picture.data, { raw: { width: picture.width, height: picture.height, channels: 4 } })))
