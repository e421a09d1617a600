import { useFocusEffect, useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Linking, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { refreshAccountLists, useAccountLists } from '@latchkey/client/account/lists'
import { PREFERENCES } from '@latchkey/client/account/useProfile'
import { useSignOut } from '@latchkey/client/account/useSignOut'
import { accountWords } from '@latchkey/client/account/words'
import { serverUrl } from '@latchkey/client/api/serverUrl'
import { common } from '@latchkey/client/lang/common'
import { useUser } from '@latchkey/client/session/session'
import { requireSignIn } from '@latchkey/client/session/signInGate'
import type { User } from '@latchkey/contract/schemas/users'
import { DownloadButton } from '@/components/account/DownloadButton'
import { ListPanel } from '@/components/account/ListPanel'
import { Hint, Panel } from '@/components/account/Panel'
import { NameField, PreferenceSwitch } from '@/components/account/ProfileFields'
import { Button } from '@/components/Button'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { NotificationsOff } from '@/components/messaging/NotificationsOff'
import { Notice } from '@/components/Notice'
import { ScrollScreen } from '@/components/ScrollScreen'

const MemberPanels = ({ user }: { user: User }): ReactElement => {
  useFocusEffect(refreshAccountLists)
  return (
    <>
      <Panel title={accountWords('notifications')}>
        <NotificationsOff />
        {PREFERENCES.map((name) => <PreferenceSwitch key={name} user={user} name={name} />)}
      </Panel>
      {useAccountLists().map((list) => <ListPanel key={list.title} list={list} />)}
    </>
  )
}

const Account = ({ user }: { user: User }): ReactElement => {
  const navigation = useNavigation()
  const signOut = useSignOut()
  const active = user.status === 'active'
  return (
    <>
      {!active && (
        <Panel title={common('suspendedTitle')}>
          {user.suspensionReason && <Text variant="bodyLarge">{accountWords('suspendedBecause', { reason: user.suspensionReason })}</Text>}
          <Hint>{accountWords('suspendedMeans')}</Hint>
        </Panel>
      )}
      <Panel title={accountWords('profile')}>
        {active && <NameField user={user} />}
        <View>
          <Text variant="titleSmall">{accountWords('email')}</Text>
          <Text selectable variant="bodyLarge">{user.email}</Text>
          <Hint>{accountWords('emailHint')}</Hint>
        </View>
      </Panel>
      {active && <MemberPanels user={user} />}
      <Panel title={accountWords('yourData')}><DownloadButton /></Panel>
      <Button mode="outlined" icon="logout" onPress={signOut.press}>{common('signOut')}</Button>
      {signOut.question && <ConfirmSheet {...signOut.question} />}
      <Button mode="outlined" danger onPress={() => navigation.navigate('CloseAccount')}>{accountWords('closeAccount')}</Button>
    </>
  )
}

export const AccountScreen = (): ReactElement => {
  const navigation = useNavigation()
  const user = useUser()
  // Keyed, so that each person starts at the top with nothing of the last one's typing.
  return (
    <ScrollScreen key={user?.id}>
      {user ? <Account user={user} /> : (
        <Notice icon="account-outline" title={accountWords('guestTitle')} hint={accountWords('guestHint')}>
          <Button onPress={requireSignIn}>{common('signIn')}</Button>
        </Notice>
      )}
      <View style={styles.links}>
        <Button compact mode="text" icon="open-in-new" onPress={() => Linking.openURL(serverUrl('/privacy'))}>{accountWords('privacy')}</Button>
        <Button compact mode="text" onPress={() => navigation.navigate('Credits')}>{accountWords('credits')}</Button>
      </View>
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 } })
