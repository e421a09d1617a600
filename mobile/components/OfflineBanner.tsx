import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { useOnline } from '@latchkey/client/device/online'
import { common } from '@latchkey/client/lang/common'
import { GUTTER, useColours } from '@/theme'

const OfflineBanner = (): ReactElement | null => {
  const colours = useColours()
  return useOnline() ? null : <Text role="status" style={[styles.banner, { backgroundColor: colours.warning, color: colours.onWarning }]}>{common('offlineBanner')}</Text>
}

/** A navigator's screen layout, so that no screen can forget the banner. */
export const underOfflineBanner = ({ children }: { children: ReactNode }): ReactElement => (
  <>
    <OfflineBanner />
    {children}
  </>
)

const styles = StyleSheet.create({ banner: { paddingHorizontal: GUTTER, paddingVertical: 6, fontWeight: '600', textAlign: 'center' } })
