import type { ReactElement } from 'react'
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native'
import { Text } from 'react-native-paper'

/** A heading under the screen's own title. */
export const Heading = ({ children, large, style }: { children: string, large?: boolean, style?: StyleProp<TextStyle> }): ReactElement => (
  <Text role="heading" aria-level={2} style={[large ? styles.large : styles.section, style]}>{children}</Text>
)

const styles = StyleSheet.create({
  large: { fontSize: 24, fontWeight: '700' },
  section: { fontSize: 18, fontWeight: '700' },
})
