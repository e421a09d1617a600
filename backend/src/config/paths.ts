import { homedir } from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

// The bundle sits in backend/dist/bin, as deep as this file, so one path serves both.
const root = fileURLToPath(new URL('../../..', import.meta.url))

/** A file that ships with the product. */
export const shippedPath = (...parts: string[]): string => path.join(root, ...parts)

/** The built form of a `name.worker.ts`, for `new Worker`. */
export const workerPath = (name: string): string => shippedPath('backend/dist/bin', `${name}.worker.js`)

/** Somewhere for what can be downloaded or compiled again. */
export const cachePath = (...parts: string[]): string =>
  path.join(process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache'), 'latchkey', ...parts)
