import { MongoBackend } from '@agendajs/mongo-backend'
import { Agenda } from 'agenda'
import { UK_TIME_ZONE } from '@latchkey/contract/lang/format'
import { database } from '@/database/connection'
import { isDuplicateKey } from '@/database/faults'
import { describeError, logger } from '@/logger'
import type { Job } from './job'

/** Short, so that another node soon takes over from one that died. A running job renews it. */
const LOCK_MS = 9_000
const POLL_MS = 1_000
const DRAIN_MS = 5_000

/** Runs the jobs on their schedules until the returned function is called. */
export const startScheduler = async (jobs: Job[]): Promise<() => Promise<void>> => {
  // Nodes that start together both insert a schedule. This lets one win, and the other carries on.
  await database().collection('jobs').createIndex({ name: 1 }, { unique: true })
  const agenda = new Agenda({ backend: new MongoBackend({ mongo: database(), collection: 'jobs' }), processEvery: POLL_MS, defaultLockLifetime: LOCK_MS })
  agenda.on('error', (error) => logger.warn('scheduler interrupted', describeError(error)))

  for (const { name, run } of jobs) {
    agenda.define(name, async (held) => {
      const renewal = setInterval(() => void held.touch().catch(() => undefined), LOCK_MS / 3)
      // Caught here because Agenda would store the error's message, which may quote a user's data.
      await run().catch((error: unknown) => logger.error('job failed', { job: name, ...describeError(error) }))
      clearInterval(renewal)
    })
  }
  await agenda.start()
  await Promise.all(jobs.map(({ name, every }) => agenda.every(every, name, undefined, { timezone: UK_TIME_ZONE })
    .catch((error: unknown) => isDuplicateKey(error) ? undefined : Promise.reject(error))))

  return async () => {
    await agenda.drain({ timeout: DRAIN_MS, closeConnection: false })
  }
}
