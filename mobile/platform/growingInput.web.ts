import type { TextStyle } from 'react-native'

export const GROWING_INPUT = { fieldSizing: 'content' } as TextStyle
