import { useDeferredValue } from 'react'

/**
 * True for the one render in which awaited data first shows, so that a page can draw its first screen at once and the rest
 * in the background. Data that was there from the start is drawn whole, as going back to a scrolled place needs.
 */
export const useJustArrived = (data: unknown): boolean => {
  const here = data !== undefined
  return !useDeferredValue(here) && here
}
