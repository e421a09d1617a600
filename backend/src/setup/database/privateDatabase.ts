// The server and the command line share one private mongod. The first to need it starts it, and the last to leave stops it.
import { randomBytes } from 'node:crypto'
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import getPort from 'get-port'
import { describeError, logger } from '@/logger'
import type { Stop } from '@/setup/teardown'
import { lockIn } from './dataFolderLock'
import { asAdmin, launchMongod, uriOf, type Access } from './mongodProcess'

const LAUNCH_WAIT_MS = 180_000
const SUPERVISE_MS = 1_000

const isAlive = (pid: number): boolean => {
  try {
    return pid > 0 && process.kill(pid, 0)
  } catch {
    return false
  }
}

const readIfThere = (file: string): Promise<string> => readFile(file, 'utf8').catch(() => '')

/** MongoDB keeps its own process id here, and empties the file when it stops cleanly. */
const mongodPid = async (folder: string): Promise<number> => Number(await readIfThere(path.join(folder, 'db', 'mongod.lock')))

const answers = (access: Access): Promise<boolean> => asAdmin(uriOf(access), (admin) => admin.command({ ping: 1 })).then(() => true, () => false)

/** Adopts a mongod that is still running, as one is after a crash of the server, or starts one. */
const ensureRunning = async (folder: string): Promise<Access> => {
  const file = path.join(folder, 'db.json')
  const known: Access | undefined = JSON.parse(await readIfThere(file) || 'null') ?? undefined
  if (known && isAlive(await mongodPid(folder)) && await answers(known)) {
    return known
  }
  const access = { port: await getPort({ host: '127.0.0.1', port: known?.port }), password: known?.password ?? randomBytes(24).toString('hex') }
  await writeFile(`${file}.part`, JSON.stringify(access), { mode: 0o600 })
  await rename(`${file}.part`, file)
  await launchMongod(folder, access)
  return access
}

const alone = async <Result>(folder: string, work: () => Promise<Result>): Promise<Result> => {
  const unlock = await lockIn(folder, 'db', LAUNCH_WAIT_MS)
  return work().finally(() => unlock().catch(() => undefined))
}

const stopMongod = async (folder: string, access: Access): Promise<void> => {
  // The connection drops as it shuts down, so this never succeeds.
  await asAdmin(uriOf(access), (admin) => admin.command({ shutdown: 1, force: true, timeoutSecs: 0 })).catch(() => undefined)
  while (isAlive(await mongodPid(folder))) {
    await sleep(50)
  }
}

/** Joins the private database in a folder, starting it if need be. */
export const joinPrivateDatabase = async (folder: string): Promise<{ uri: string, leave: Stop }> => {
  const users = path.join(folder, 'db.users')
  const me = path.join(users, String(process.pid))
  const access = await alone(folder, async () => {
    await mkdir(users, { recursive: true })
    await writeFile(me, '')
    return ensureRunning(folder)
  })

  const leaving = new AbortController()
  const supervising = (async () => {
    while (await sleep(SUPERVISE_MS, true, { signal: leaving.signal }).catch(() => false)) {
      if (!isAlive(await mongodPid(folder))) {
        await alone(folder, () => launchMongod(folder, access)).catch((error: unknown) => logger.error('could not restart the private database', describeError(error)))
      }
    }
  })()

  return {
    uri: uriOf(access),
    leave: async () => {
      leaving.abort()
      await supervising
      await alone(folder, async () => {
        await rm(me, { force: true })
        if (!(await readdir(users)).some((pid) => isAlive(Number(pid)))) {
          await rm(users, { recursive: true })
          await stopMongod(folder, access)
        }
      })
    },
  }
}
