import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

/** A search, as the query of its address on the website, so that one link opens it in either. */
export type SearchParams = Record<string, string>

export type TabParams = {
  Search: undefined
  Shortlist: undefined
  Messages: undefined
  Alerts: undefined
  Account: undefined
}

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  Results: SearchParams
  Map: SearchParams
  Listing: { id: string }
  /** `id` is the home's. */
  Enquiry: { id: string }
  Conversation: { id: string }
  SignIn: undefined
  CloseAccount: undefined
  Credits: undefined
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- This is how React Navigation learns the screens for `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
