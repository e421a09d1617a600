import { describeError, logger } from '@/logger'

export type Stop = () => Promise<void>

/** Collects ways to stop things, and runs them last first. One that fails does not keep the rest running. */
export const createTeardown = (): { add: (stop: Stop) => void, run: Stop } => {
  const stops: Stop[] = []
  return {
    add: (stop) => void stops.unshift(stop),
    run: async () => {
      for (const stop of stops.splice(0)) {
        await stop().catch((error: unknown) => logger.warn('could not stop cleanly', describeError(error)))
      }
    },
  }
}
