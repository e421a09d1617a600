import { useEffect, useSyncExternalStore, type RefObject } from 'react'

/** As far as a finger moves before the slider takes it for a swipe. */
const SLOP = 10

const onZoom = (listener: () => void): (() => void) => {
  visualViewport?.addEventListener('resize', listener)
  return () => visualViewport?.removeEventListener('resize', listener)
}
const isZoomed = (): boolean => (visualViewport?.scale ?? 1) > 1.05

/**
 * Shares the touches in an element between the slider and the browser, and gives the element's `touch-action`.
 * One finger moving sideways is the slider's. Scrolling, pinching and moving about a zoomed page are the browser's.
 */
export const useSwipeTouches = (element: RefObject<HTMLElement | null>): string => {
  useEffect(() => {
    const listening = new AbortController()
    const options = { passive: false, signal: listening.signal }
    let from: Touch | undefined
    element.current?.addEventListener('touchstart', ({ touches }) => void (from = touches.length === 1 && !isZoomed() ? touches[0] : undefined), options)
    element.current?.addEventListener('touchmove', (event) => {
      const [to] = Array.from(event.touches)
      if (!from || !to) {
        event.stopPropagation()
      } else if (event.cancelable && Math.abs(to.clientX - from.clientX) > Math.max(SLOP, Math.abs(to.clientY - from.clientY))) {
        // React's own listeners cannot do this. Without it Chrome starts an unseen fling, which swallows the next tap.
        event.preventDefault()
      }
    }, options)
    return () => listening.abort()
  }, [element])
  return useSyncExternalStore(onZoom, isZoomed) ? 'auto' : 'pan-y pinch-zoom'
}
