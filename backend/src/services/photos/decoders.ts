// Starts and ends the processes that decode photos. Ending one is the only sure way to get its memory back.
import { fork, type ChildProcess } from 'node:child_process'
import { workerPath } from '@/config/paths'
import type { Outcome, Task } from './decoder.worker'

/** Reads an upload from its start, a piece at a time, so that the server never holds it whole. */
export type Original = () => AsyncIterable<Uint8Array>

/** Long enough for the next photo of a batch to be spared the start of a process. */
const IDLE_MS = 10_000

/** Those with nothing to do, each with the timer that will end it. */
const idle = new Map<ChildProcess, NodeJS.Timeout>()

const leaveIdle = (decoder: ChildProcess): ChildProcess => {
  clearTimeout(idle.get(decoder))
  idle.delete(decoder)
  return decoder
}

const end = (decoder: ChildProcess): boolean => leaveIdle(decoder).kill('SIGKILL')

const start = (): ChildProcess => {
  // Its output is dropped, because a decoder's complaints can quote the file.
  const decoder = fork(workerPath('decoder'), { serialization: 'advanced', stdio: 'ignore', execArgv: ['--expose-gc'] })
  decoder.unref()
  decoder.channel?.unref()
  return decoder.on('exit', () => leaveIdle(decoder))
}

const feed = async (decoder: ChildProcess, original: Original, task: Task): Promise<void> => {
  // A send fails only if the process has ended, which its exit explains better.
  const send = (message: Uint8Array | Task): Promise<unknown> => new Promise((resolve) => decoder.send(message, resolve))
  for await (const piece of original()) {
    await send(piece)
  }
  await send(task)
}

const ask = (decoder: ChildProcess, original: Original, task: Task): Promise<Outcome> => new Promise((resolve, reject) => {
  const onExit = (code: number | null, signal: NodeJS.Signals | null): void => signal
    ? resolve({ fault: signal === 'SIGKILL' ? 'outOfMemory' : 'damagedPhoto' })
    : reject(new Error(`The photo decoder ended with code ${code}`))
  decoder.once('exit', onExit).once('error', reject).once('message', (outcome: Outcome) => {
    decoder.off('exit', onExit).off('error', reject)
    resolve(outcome)
  })
  feed(decoder, original, task).catch((error: unknown) => {
    reject(error)
    end(decoder)
  })
})

/** Runs a task in a process of its own. With `reuse`, that may then wait a while for another. */
export const decode = async (original: Original, task: Task, { reuse }: { reuse: boolean }): Promise<Outcome> => {
  const [waiting] = idle.keys()
  const decoder = waiting ? leaveIdle(waiting) : start()
  const outcome = await ask(decoder, original, task)
  if (reuse && decoder.signalCode === null) {
    idle.set(decoder, setTimeout(end, IDLE_MS, decoder).unref())
  } else {
    end(decoder)
  }
  return outcome
}
