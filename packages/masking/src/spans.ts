/** What a stretch of text gives away. */
export type SpanKind = 'address' | 'postcode' | 'position'

/** A stretch of text to hide, in UTF-16 offsets, with `end` just past it. */
export interface Span { start: number, end: number, kind: SpanKind }

/** What a stranger reads in place of a span. */
export const MARKER = '[hidden]'

const JOINER = /^(?:[\t ,./_-]{0,3}|%20)$/

/** Sorts spans and joins neighbours, so that the markers do not show how many parts an address has. */
export const mergeSpans = (text: string, spans: Span[]): Span[] => {
  const merged: Span[] = []
  for (const span of spans.toSorted((one, other) => one.start - other.start)) {
    const last = merged.at(-1)
    if (last && (span.start <= last.end || JOINER.test(text.slice(last.end, span.start)))) {
      last.end = Math.max(last.end, span.end)
    } else {
      merged.push({ ...span })
    }
  }
  return merged
}

/** Puts the marker in place of each span. They must be in order and apart. */
export const hideSpans = (text: string, spans: Span[]): string =>
  spans.map((span, index) => text.slice(spans[index - 1]?.end ?? 0, span.start) + MARKER).join('') + text.slice(spans.at(-1)?.end ?? 0)
