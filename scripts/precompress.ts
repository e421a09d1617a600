import { readdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { ROOT } from './shell'

const COMPRESSIBLE = /\.(js|css|ttf)$/

/** Puts a Brotli and a gzip copy beside each script, style and font of a built interface, smaller than a server has time to make them. */
export const precompress = async (workspace: string): Promise<void> => {
  const folder = path.join(ROOT, workspace, 'dist')
  const names = (await readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name))
  await Promise.all(names.map(async (name) => {
    const file = path.join(folder, name)
    const bytes = await readFile(file)
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: constants.BROTLI_MAX_QUALITY } }))
    await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }))
  }))
}
