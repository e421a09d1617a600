import { hideSpans, mergeSpans, type Span } from './spans'

/** The home whose whereabouts are to be hidden. Parts may be blank or half typed. */
export interface HomeAddress { addressFull: string, postcode: string, approxArea?: string }

export interface Masker {
  /** The stretches that would be hidden, in order and apart. */
  spans: (text: string) => Span[]
  /** The text as a stranger sees it. */
  mask: (text: string) => string
}

/** Reads an address once, for masking any number of texts. */
export const createMasker = ({ addressFull, postcode }: HomeAddress): Masker => {
  const secrets = [addressFull.split(',')[0] ?? '', postcode].filter(Boolean)
  const spans = (text: string): Span[] => mergeSpans(text, secrets.flatMap((secret) => {
    const start = text.toLowerCase().indexOf(secret.toLowerCase())
    return start < 0 ? [] : [{ start, end: start + secret.length, kind: 'address' as const }]
  }))
  return { spans, mask: (text) => hideSpans(text, spans(text)) }
}
