import type { ReactElement } from 'react'
import { Text } from 'react-native-paper'
import { useColours } from '@/theme'

/** An error that screen readers announce as it appears. */
export const ErrorText = ({ children }: { children: string }): ReactElement => (
  <Text role="alert" aria-live="polite" variant="bodyMedium" style={{ color: useColours().error }}>{children}</Text>
)
