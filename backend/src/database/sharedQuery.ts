import DataLoader from 'dataloader'
import { isInTransaction } from './transaction'

/**
 * Lets requests that arrive together share one query, since a round trip costs more than its records do.
 * `answerEach` gives an answer for each question, in order. Nothing is cached.
 */
export const sharedQuery = <Question, Answer>(answerEach: (questions: readonly Question[]) => Promise<Answer[]>): (question: Question) => Promise<Answer> => {
  const together = new DataLoader(answerEach, { cache: false, maxBatchSize: 100, batchScheduleFn: (run) => setImmediate(run) })
  // A transaction must see its own writes, and must not lend its session to anyone else.
  return async (question) => isInTransaction() ? (await answerEach([question]))[0] as Answer : together.load(question)
}
