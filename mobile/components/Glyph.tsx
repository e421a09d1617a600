import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ComponentProps, ReactElement } from 'react'
import { useColours } from '@/theme'

export type GlyphName = ComponentProps<typeof MaterialCommunityIcons>['name']

/** An icon that screen readers skip. */
export const Glyph = ({ name, size = 20, colour }: { name: GlyphName, size?: number, colour?: string }): ReactElement => {
  const colours = useColours()
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colour ?? colours.onSurfaceVariant} />
}
