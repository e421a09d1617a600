import pRetry from 'p-retry'

/** Tries a check until it stops throwing, and gives what it then returns. */
export const eventually = (check, timeoutMs = 20_000) => pRetry(async () => {
  try {
    return await check()
  } catch (error) {
    // p-retry would give up at once on a TypeError, which is what reading a missing record throws.
    throw new Error(error.message, { cause: error })
  }
}, { retries: timeoutMs / 25, factor: 1, minTimeout: 25, maxRetryTime: timeoutMs })
