import type { ChildProcess } from 'node:child_process'
import { succeeds } from './shell'

/** Keeps programs running as one: when any ends, or this process is told to stop, all stop. */
export const runTogether = async (children: ChildProcess[]): Promise<void> => {
  const stopAll = (): void => children.forEach((child) => child.kill())
  const endings = children.map(succeeds)
  process.on('SIGINT', stopAll).on('SIGTERM', stopAll)
  process.exitCode = await Promise.race(endings) ? 0 : 1
  stopAll()
  await Promise.all(endings)
}
