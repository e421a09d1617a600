export interface WordSet { has: (word: string | undefined) => boolean }

/** A set of the words in a space-separated list. Asking about a missing word gives false. */
export const wordSet = (list: string): WordSet => new Set<string | undefined>(list.trim().split(/\s+/))
