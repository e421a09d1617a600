import { createNavigationContainerRef, type LinkingOptions } from '@react-navigation/native'
import { createURL } from 'expo-linking'
import { LINK_ROOT, SERVER_ORIGIN } from '@/platform/server'
import type { StackParams } from './routes'

/** For navigating from outside a screen, as a tapped notification does. */
export const navigator = createNavigationContainerRef<StackParams>()

/** The website's own paths, so that a shared home or a link in an email opens the same thing here. */
export const linking = (): LinkingOptions<StackParams> => ({
  prefixes: [createURL('/'), SERVER_ORIGIN],
  config: {
    path: LINK_ROOT,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Search: '', Shortlist: 'shortlist', Messages: 'messages', Alerts: 'alerts', Account: 'account' } },
      Results: 'search',
      Map: 'map',
      Listing: 'homes/:id',
      Enquiry: 'homes/:id/enquire',
      Conversation: 'messages/:id',
      SignIn: 'sign-in',
      CloseAccount: 'close-account',
      Credits: 'credits',
    },
  },
})
