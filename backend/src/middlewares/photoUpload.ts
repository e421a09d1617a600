import { randomUUID } from 'node:crypto'
import { open, unlink, writeFile, type FileHandle } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import type { Request, Response } from 'express'
import multer, { MulterError, type StorageEngine } from 'multer'
import { formatFileSize, listingFaults } from '@latchkey/contract/lang/listingFaults'
import { settings } from '@/config/settings'
import { badInput, tooLarge } from '@/errors'
import { listingWords } from '@/lang/listings'
import type { Receive } from '@/services/photos/photos'

/** More than a form's boundaries, headers and other fields can add to its photo. */
const WRAPPING = 64 * 1024
const PIECE = 64 * 1024

const tooManyBytes = (): Error => tooLarge(listingFaults('photoTooLarge', { size: formatFileSize(settings.MAX_PHOTO_BYTES) }))

/** A file with no name, which the system frees when it is closed or the process dies. */
const openNameless = async (): Promise<FileHandle> => {
  const name = path.join(tmpdir(), `latchkey-upload-${randomUUID()}`)
  const file = await open(name, 'wx+', 0o600)
  await unlink(name)
  return file
}

const into = (file: FileHandle): StorageEngine => ({
  _handleFile: (_request, { stream }, done) => void writeFile(file, stream).then(() => done(null, {}), done),
  _removeFile: (_request, _upload, done) => done(null),
})

const piecesOf = async function* (file: FileHandle): AsyncIterable<Uint8Array> {
  const { size } = await file.stat()
  for (let position = 0; position < size; position += PIECE) {
    const { buffer, bytesRead } = await file.read({ buffer: Buffer.allocUnsafe(PIECE), position })
    yield buffer.subarray(0, bytesRead)
  }
}

const refusalFor = (error: unknown): unknown => {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return tooManyBytes()
  }
  // A full disk is our fault. Anything else is a malformed form.
  return (error as NodeJS.ErrnoException).syscall === 'write' ? error : badInput({ photo: listingWords('noPhoto') })
}

/** Receives the `photo` field onto disk, so that waiting uploads hold no memory. The original is never kept. */
export const photoIn = (request: Request, response: Response): Receive => async (use) => {
  if (Number(request.get('Content-Length')) > settings.MAX_PHOTO_BYTES + WRAPPING) {
    throw tooManyBytes()
  }
  const file = await openNameless()
  try {
    const limits = { fileSize: settings.MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 }
    await promisify(multer({ storage: into(file), limits }).single('photo'))(request, response).catch((error: unknown) => Promise.reject(refusalFor(error)))
    if (!request.file) {
      throw badInput({ photo: listingWords('noPhoto') })
    }
    return await use(() => piecesOf(file))
  } finally {
    await file.close()
  }
}
