import type { Types } from 'mongoose'
import type { ClosureCounts } from '@latchkey/contract/schemas/account'
import type { StoredClosure } from '@/models/Closure'
import type { Caller, OpenUser } from '@/services/accounts/caller'

/** The person who is closing their account, as they stood just before. */
export interface Leaver { user: OpenUser, emailKey: string }

/** A part of the export: one record, or a list that arrives in batches. Each record has passed through its view and its schema. */
export type Section = object | AsyncIterable<object[]>

/** All that one model has to do with closing an account, and with showing its owner what is held. */
export interface ClosingRule {
  model: { modelName: string }
  /** Runs in the closing transaction, so its cost must not grow with the size of the account. */
  end?: (leaver: Leaver) => Promise<unknown>
  /** Runs after it. It may be cut short, run again, or run on two nodes at once. */
  erase?: (closure: StoredClosure) => Promise<unknown>
  /** Why the records outlive the account, where closing does nothing to them. */
  keptBecause?: string
  counts?: { [Name in keyof ClosureCounts]?: (userId: Types.ObjectId) => Promise<number> }
  exports?: Record<string, (caller: Caller) => Section>
}
