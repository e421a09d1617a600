import { I18n } from 'i18n-js'

type Phrase = string | { zero?: string, one: string, other: string }
type Values = Record<string, string | number>

/** Looks up a phrase, filling each `%{name}` and choosing the plural by `count`. */
export type Words<Key extends string> = (key: Key, values?: Values) => string

const fill = (value: unknown): string => typeof value === 'number' ? value.toLocaleString('en-GB') : String(value)

/** Turns one subject's English phrases into a look-up whose keys the compiler checks. */
export const defineWords = <Key extends string>(phrases: Record<Key, Phrase>): Words<Key> => {
  const i18n = new I18n({ en: phrases })
  // One pass, so that a value which itself looks like a placeholder stays text.
  i18n.interpolate = (_i18n, phrase, values) => phrase.replace(/%\{(\w+)\}/g, (_match, name: string) => fill(values[name]))
  return (key, values) => i18n.t(key, values)
}
