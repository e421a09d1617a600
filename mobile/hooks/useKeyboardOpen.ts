import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'

export const useKeyboardOpen = (): boolean => {
  const [open, setOpen] = useState(false)
  useEffect(() => {
    // Android gives no warning.
    const when = Platform.OS === 'ios' ? 'Will' : 'Did'
    const listeners = [Keyboard.addListener(`keyboard${when}Show`, () => setOpen(true)), Keyboard.addListener(`keyboard${when}Hide`, () => setOpen(false))]
    return () => listeners.forEach((listener) => listener.remove())
  }, [])
  return open
}
