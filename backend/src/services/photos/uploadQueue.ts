import pLimit, { type LimitFunction } from 'p-limit'
import { tooOften } from '@/errors'
import { listingWords } from '@/lang/listings'
import { CONVERTED_AT_ONCE } from './convert'

/** Each holds an original on this node's disk. */
const MOST_OPEN = 100
const RETRY_MS = 10_000

const queues = new Map<string, { open: number, inTurn: LimitFunction }>()

/** Gives an upload its sender's own queue, so that a large batch joins the shared one a few at a time and others get between. */
export const inOwnQueue = async <Result>(senderId: string, upload: (inTurn: LimitFunction) => Promise<Result>): Promise<Result> => {
  const queue = queues.get(senderId) ?? { open: 0, inTurn: pLimit(CONVERTED_AT_ONCE) }
  if (queue.open >= MOST_OPEN) {
    throw tooOften(listingWords('tooManyAtOnce', { limit: MOST_OPEN }), RETRY_MS)
  }
  queue.open++
  queues.set(senderId, queue)
  try {
    return await upload(queue.inTurn)
  } finally {
    if (--queue.open === 0) {
      queues.delete(senderId)
    }
  }
}
