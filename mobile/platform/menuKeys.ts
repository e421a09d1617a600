import { BackHandler } from 'react-native'

/** While a menu is open, Android's Back closes it and not the screen. @returns a function that stops this. */
export const holdMenuKeys = (close: () => void): (() => void) => {
  const listening = BackHandler.addEventListener('hardwareBackPress', () => {
    close()
    return true
  })
  return () => listening.remove()
}
