// Converts one HEIC photo and ends. The decoder blocks its thread, and never gives memory back while it lives.
import { createRequire } from 'node:module'
import { parentPort, workerData } from 'node:worker_threads'
import type { MainModule } from 'libheif-js/libheif-wasm/libheif'
import sharp from 'sharp'
import { encodeSizes } from './encode'

interface Plane { data: Uint8Array, width: number, height: number, stride: number }

// The package has types for its module, but none for the file that loads it.
const heif: MainModule = createRequire(import.meta.url)('libheif-js/wasm-bundle')

const file = heif.heif_context_alloc()
heif.heif_context_read_from_memory(file, workerData as Uint8Array)
const picture = heif.heif_context_get_primary_image_handle(file)
const channels = heif.heif_image_handle_has_alpha_channel(picture) ? 4 : 3
const layout = channels === 4 ? heif.heif_chroma.heif_chroma_interleaved_RGBA : heif.heif_chroma.heif_chroma_interleaved_RGB
const decoded: { channels?: Plane[] } = await heif.heif_js_decode_image2(picture, heif.heif_colorspace.heif_colorspace_RGB, layout)

for (const { data, width, height, stride } of decoded.channels ?? []) {
  // The padding between rows is closed up where they lie, since a copy would cost as much memory again.
  for (let row = 1; row < height; row++) {
    data.copyWithin(row * width * channels, row * stride, row * stride + width * channels)
  }
  parentPort?.postMessage(await encodeSizes(sharp(data.subarray(0, width * height * channels), { raw: { width, height, channels }, limitInputPixels: false })))
}
