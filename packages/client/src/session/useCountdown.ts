import { useEffect, useState } from 'react'

/** Whole seconds left, and a way to start again from a number of them. It reads the clock, so it stays right across a spell in the background. */
export const useCountdown = (): [number, (seconds: number) => void] => {
  const [{ endsAt, left }, setCount] = useState({ endsAt: 0, left: 0 })
  const running = left > 0
  useEffect(() => {
    if (!running) {
      return undefined
    }
    const tick = setInterval(() => setCount({ endsAt, left: Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)) }), 1_000)
    return () => clearInterval(tick)
  }, [endsAt, running])
  return [left, (seconds) => setCount({ endsAt: Date.now() + seconds * 1000, left: seconds })]
}
