// Finds keys near a mistyped one without looking at the rest. Two keys within n edits of each other become equal
// once up to n letters are deleted from each, so every key is filed under what deleting letters from its start leaves.

export interface TypoIndex {
  /** Where each bucket starts in `rows`. */
  starts: Uint32Array
  rows: Uint32Array
}

const BUCKETS = 2 ** 20
const LETTERS_FILED = 7

const bucketOf = (key: string, length: number, first: number, second: number): number => {
  let hash = 0
  for (let at = 0; at < length; at++) {
    if (at !== first && at !== second) {
      hash = (hash * 131 + key.charCodeAt(at)) % 16_777_213
    }
  }
  return hash % BUCKETS
}

const forEachBucket = (key: string, edits: number, visit: (bucket: number) => void): void => {
  const length = Math.min(key.length, LETTERS_FILED)
  visit(bucketOf(key, length, -1, -1))
  for (let first = 0; first < length; first++) {
    visit(bucketOf(key, length, first, -1))
    for (let second = first + 1; edits > 1 && second < length; second++) {
      visit(bucketOf(key, length, first, second))
    }
  }
}

export const buildTypoIndex = (filings: { key: string, edits: number, row: number }[]): TypoIndex => {
  const starts = new Uint32Array(BUCKETS + 1)
  filings.forEach(({ key, edits }) => forEachBucket(key, edits, (bucket) => starts[bucket] = (starts[bucket] ?? 0) + 1))
  let total = 0
  starts.forEach((count, bucket) => starts[bucket] = total += count)
  const rows = new Uint32Array(total)
  filings.forEach(({ key, edits, row }) => forEachBucket(key, edits, (bucket) => rows[starts[bucket] = (starts[bucket] ?? 0) - 1] = row))
  return { starts, rows }
}

/** The rows that may be within some edits of a key. Check each with `withinEdits`. */
export const rowsNear = ({ starts, rows }: TypoIndex, key: string, edits: number): Set<number> => {
  const near = new Set<number>()
  forEachBucket(key, edits, (bucket) => {
    for (let at = starts[bucket] ?? 0; at < (starts[bucket + 1] ?? 0); at++) {
      near.add(rows[at] ?? 0)
    }
  })
  return near
}

/** Whether adding, dropping, changing or swapping that many letters turns `typed` into `key` or, if `unfinished`, into its start. */
export const withinEdits = (typed: string, key: string, edits: number, unfinished: boolean = false, typedAt: number = 0, keyAt: number = 0): boolean => {
  const spare = (key.length - keyAt) - (typed.length - typedAt)
  if (spare < -edits || (spare > edits && !unfinished)) {
    return false
  }
  let [t, k] = [typedAt, keyAt]
  while (t < typed.length && typed[t] === key[k]) {
    t++
    k++
  }
  return t === typed.length || (edits > 0 && (
    withinEdits(typed, key, edits - 1, unfinished, t + 1, k + 1)
    || withinEdits(typed, key, edits - 1, unfinished, t + 1, k)
    || withinEdits(typed, key, edits - 1, unfinished, t, k + 1)
    || (typed[t] === key[k + 1] && typed[t + 1] === key[k] && withinEdits(typed, key, edits - 1, unfinished, t + 2, k + 2))))
}
