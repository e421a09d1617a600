import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { StyleSheet, Text } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { common } from '@latchkey/client/lang/common'
import { useUnreadTotal } from '@latchkey/client/messaging/useUnreadTotal'
import { Glyph, type GlyphName } from '@/components/Glyph'
import { underOfflineBanner } from '@/components/OfflineBanner'
import { shellWords } from '@/lang/shell'
import { AccountScreen } from '@/screens/AccountScreen'
import { AlertsScreen } from '@/screens/AlertsScreen'
import { MessagesScreen } from '@/screens/MessagesScreen'
import { SearchScreen } from '@/screens/SearchScreen'
import { ShortlistScreen } from '@/screens/ShortlistScreen'
import { useColours } from '@/theme'
import type { TabParams } from './routes'

const Tab = createBottomTabNavigator<TabParams>()
const BAR_HEIGHT = 58

/** Five labels share a phone's width, so they follow the reader's text size only as far as they fit. */
const label: BottomTabNavigationOptions['tabBarLabel'] = ({ children, color, position }) => (
  <Text numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3} style={[styles.label, position === 'beside-icon' && styles.beside, { color }]}>{children}</Text>
)

const tab = (title: string, chosen: GlyphName, other: GlyphName, unread: number = 0): BottomTabNavigationOptions => ({
  title,
  tabBarIcon: ({ focused, color }) => <Glyph name={focused ? chosen : other} size={24} colour={color} />,
  tabBarBadge: unread || undefined,
  tabBarAccessibilityLabel: unread ? shellWords('tabWithUnread', { title, number: unread }) : title,
})

export const Tabs = (): ReactElement => {
  const colours = useColours()
  const { bottom } = useSafeAreaInsets()
  return (
    <Tab.Navigator
      screenLayout={underOfflineBanner}
      screenOptions={{ tabBarInactiveTintColor: colours.onSurfaceVariant, tabBarStyle: { height: BAR_HEIGHT + bottom }, tabBarLabel: label, headerTitleStyle: { fontWeight: '700' } }}
    >
      <Tab.Screen name="Search" component={SearchScreen} options={tab(common('search'), 'magnify', 'magnify')} />
      <Tab.Screen name="Shortlist" component={ShortlistScreen} options={tab(common('shortlist'), 'heart', 'heart-outline')} />
      <Tab.Screen name="Messages" component={MessagesScreen} options={tab(common('messages'), 'message', 'message-outline', useUnreadTotal())} />
      <Tab.Screen name="Alerts" component={AlertsScreen} options={tab(common('alerts'), 'bell', 'bell-outline')} />
      <Tab.Screen name="Account" component={AccountScreen} options={tab(common('account'), 'account', 'account-outline')} />
    </Tab.Navigator>
  )
}

const styles = StyleSheet.create({ label: { fontSize: 12, fontWeight: '500' }, beside: { marginStart: 6 } })
