import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect, useState, type ReactElement } from 'react'
import { useTheme } from 'react-native-paper'
import { common } from '@latchkey/client/lang/common'
import { useSignInAsked } from '@latchkey/client/session/signInGate'
import { PRODUCT_NAME } from '@latchkey/contract/product'
import { underOfflineBanner } from '@/components/OfflineBanner'
import { SignedOutDialog } from '@/components/SignedOutDialog'
import { shellWords } from '@/lang/shell'
import { CloseAccountScreen } from '@/screens/CloseAccountScreen'
import { ConversationScreen } from '@/screens/ConversationScreen'
import { CreditsScreen } from '@/screens/CreditsScreen'
import { EnquiryScreen } from '@/screens/EnquiryScreen'
import { ListingScreen } from '@/screens/ListingScreen'
import { MapScreen } from '@/screens/MapScreen'
import { ResultsScreen } from '@/screens/ResultsScreen'
import { SignInScreen } from '@/screens/SignInScreen'
import { THEMES } from '@/theme'
import { linking, navigator } from './linking'
import type { StackParams } from './routes'
import { Tabs } from './Tabs'

const Stack = createNativeStackNavigator<StackParams>()

export const RootNavigator = (): ReactElement => {
  const [links] = useState(linking)
  const { dark } = useTheme()
  const signInAsked = useSignInAsked()
  useEffect(() => {
    if (signInAsked) {
      navigator.navigate('SignIn')
    }
  }, [signInAsked])

  return (
    <NavigationContainer
      ref={navigator}
      linking={links}
      theme={THEMES[dark ? 'dark' : 'light'].navigation}
      // A screen's title could hold an address, and a browser would keep it in its history.
      documentTitle={{ formatter: () => PRODUCT_NAME }}
    >
      <Stack.Navigator screenLayout={({ route, children }) => route.name === 'Tabs' ? children : underOfflineBanner({ children })} screenOptions={{ headerBackButtonDisplayMode: 'minimal', headerTitleStyle: { fontWeight: '700' } }}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false, title: common('back') }} />
        <Stack.Screen name="Results" component={ResultsScreen} options={{ title: shellWords('Results') }} />
        <Stack.Screen name="Map" component={MapScreen} options={{ title: shellWords('Map') }} />
        <Stack.Screen name="Listing" component={ListingScreen} options={{ title: shellWords('Listing') }} />
        <Stack.Screen name="Enquiry" component={EnquiryScreen} options={{ title: shellWords('Enquiry') }} />
        <Stack.Screen name="Conversation" component={ConversationScreen} options={{ title: shellWords('Conversation') }} />
        <Stack.Screen name="CloseAccount" component={CloseAccountScreen} options={{ title: shellWords('CloseAccount') }} />
        <Stack.Screen name="Credits" component={CreditsScreen} options={{ title: shellWords('Credits') }} />
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: common('signIn') }} />
      </Stack.Navigator>
      <SignedOutDialog />
    </NavigationContainer>
  )
}
