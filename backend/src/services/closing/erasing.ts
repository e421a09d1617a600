import { describeError, logger } from '@/logger'
import { Closure, type StoredClosure } from '@/models/Closure'
import { RULES } from './rules'

const underWay = new Map<string, Promise<void>>()

const runEveryRule = async (closure: StoredClosure): Promise<void> => {
  for (const rule of RULES) {
    await rule.erase?.(closure)
  }
  await Closure.deleteOne({ _id: closure._id })
}

/** Erases what a closed account left. It never throws: after a failure the closure is still on record, and is tried again. */
export const erase = (closure: StoredClosure): Promise<void> => {
  const userId = String(closure._id)
  const work = underWay.get(userId) ?? runEveryRule(closure)
    .catch((error: unknown) => void logger.warn('erasing interrupted', { userId, ...describeError(error) }))
    .finally(() => underWay.delete(userId))
  underWay.set(userId, work)
  return work
}

/** Finishes whatever a crash or an outage left half erased, oldest first. */
export const resumeErasing = async (): Promise<void> => {
  for (const closure of await Closure.find().sort({ createdAt: 1 }).lean()) {
    await erase(closure)
  }
}
