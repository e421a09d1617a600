import type { ReactElement } from 'react'
import { View, type ViewStyle } from 'react-native'
import { RADIUS, useColours } from '@/theme'

/** A grey block where content is about to be. */
export const Skeleton = (size: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio'>): ReactElement => (
  <View style={[size, { borderRadius: RADIUS, backgroundColor: useColours().outlineVariant }]} />
)
