import type { AsyncLocalStorage } from 'node:async_hooks'
import mongoose from 'mongoose'
import { unavailable } from '@/errors'

/** The driver would retry for two minutes, far longer than a caller waits. */
const RETRY_FOR_MS = 10_000

/**
 * Runs `work` as one transaction. It runs again after a conflict, so it must do nothing but queries, one at a time.
 * Transactions do not nest.
 */
export const inTransaction = <Result>(work: () => Promise<Result>): Promise<Result> => {
  const deadline = performance.now() + RETRY_FOR_MS
  return mongoose.connection.transaction(() => performance.now() < deadline ? work() : Promise.reject(unavailable()))
}

/** Whether queries made here would join a transaction. Mongoose keeps that in a store which its types leave out. */
export const isInTransaction = (): boolean =>
  (mongoose as unknown as { transactionAsyncLocalStorage: AsyncLocalStorage<unknown> }).transactionAsyncLocalStorage.getStore() !== undefined
