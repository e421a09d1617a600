import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import { lock } from 'proper-lockfile'
import { settings } from '@/config/settings'
import { OperatorError } from '@/errors'
import type { Stop } from '@/setup/teardown'

/** A holder renews its lock each second, so one this old was left by a process that died. */
const STALE_MS = 4_000
const RETRY_MS = 250

/** Takes a named lock in a folder, waiting up to `waitMs` longer than a dead holder's lock can last. */
export const lockIn = async (folder: string, name: string, waitMs: number): Promise<Stop> => {
  await mkdir(folder, { recursive: true, mode: 0o700 })
  return lock(path.join(folder, name), {
    realpath: false,
    stale: STALE_MS,
    update: 1_000,
    retries: { retries: (STALE_MS + waitMs) / RETRY_MS, factor: 1, minTimeout: RETRY_MS },
    // A laptop that slept misses its renewals, which is no reason to crash.
    onCompromised: () => undefined,
  })
}

/** Only one server may use a private database. */
export const lockDataFolder = (): Promise<Stop> =>
  lockIn(settings.DATA_DIR, 'server', 1_500).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(code === 'ELOCKED'
      ? `A server is running on the data folder ${settings.DATA_DIR}. Stop it first, or set LATCHKEY_DATA_DIR to another.`
      : `Cannot use the data folder ${settings.DATA_DIR} (${code}). Check LATCHKEY_DATA_DIR.`)
  })
