import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

/** A scratch folder and the programs started in it, all of which go when the test file ends. */
export const useWorkshop = () => {
  const running = []
  const workshop = {
    folder: '',
    /** Starts a program. Its `kill(signal)` waits for it to end. */
    start: (program, words, options = {}) => {
      const child = spawn(program, words, { stdio: 'ignore', ...options })
      const exited = once(child, 'exit')
      const kill = async (signal = 'SIGKILL') => {
        child.kill(signal)
        await exited
      }
      running.push(() => kill(options.killSignal))
      return { child, kill }
    },
    /** Takes on a server from `spawnServer`. */
    keep: (server) => {
      running.push(() => server.stop('SIGKILL'))
      return server
    },
  }
  beforeAll(async () => {
    workshop.folder = await mkdtemp(path.join(tmpdir(), 'latchkey-faults-'))
  })
  afterAll(async () => {
    await Promise.all(running.map((kill) => kill()))
    await rm(workshop.folder, { recursive: true, force: true })
  })
  return workshop
}
