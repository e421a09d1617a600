import type { TextStyle } from 'react-native'

/** Makes a text input grow with its lines, as a phone's does by itself. */
export const GROWING_INPUT: TextStyle = {}
