import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'

const PAUSE_MS = 150
/** Someone who types without pausing still sees answers on the way. */
const LONGEST_WAIT_MS = 600

/** Text as it stood when typing last paused. */
export const useDebounced = (text: string): string => {
  const [settled, setSettled] = useState(text)
  const settle = useMemo(() => debounce(setSettled, PAUSE_MS, { maxWait: LONGEST_WAIT_MS }), [])
  useEffect(() => settle(text), [settle, text])
  useEffect(() => settle.cancel, [settle])
  return settled
}
