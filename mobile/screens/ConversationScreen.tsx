import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { common } from '@latchkey/client/lang/common'
import { useConversation } from '@latchkey/client/messaging/useConversation'
import { usePush } from '@latchkey/client/push/usePush'
import type { Conversation } from '@latchkey/contract/schemas/messaging'
import { AboveKeyboard } from '@/components/AboveKeyboard'
import { RevealedAddress } from '@/components/home/RevealedAddress'
import { Loadable } from '@/components/Loadable'
import { MembersOnly } from '@/components/MembersOnly'
import { ConversationFoot } from '@/components/messaging/ConversationFoot'
import { ConversationMenu } from '@/components/messaging/ConversationMenu'
import { FootBar } from '@/components/messaging/FootBar'
import { HomeLink } from '@/components/messaging/HomeLink'
import { Timeline } from '@/components/messaging/Timeline'
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen'
import type { ScreenProps } from '@/navigation/routes'
import { pushDevice } from '@/platform/push'
import { COLUMN, GUTTER, useColours } from '@/theme'

const OpenConversation = ({ conversation }: { conversation: Conversation }): ReactElement => {
  const colours = useColours()
  // The keyboard leaves a small phone no room for the home as well as the messages.
  const typing = useKeyboardOpen()
  const { listing } = conversation

  // Waiting for a reply is when notifications make sense, so this is where the system is asked.
  const { permission, ask } = usePush(pushDevice)
  useEffect(() => {
    if (permission === 'unasked') {
      ask()
    }
  }, [permission, ask])

  return (
    <AboveKeyboard>
      {!typing && (
        <View style={[styles.head, { backgroundColor: colours.surface, borderColor: colours.outlineVariant }]}>
          <View style={styles.home}>
            <HomeLink listing={listing} />
            {!listing.withheld && listing.addressFull && <RevealedAddress compact addressFull={listing.addressFull} postcode={listing.postcode ?? ''} />}
          </View>
        </View>
      )}
      <Timeline conversation={conversation} />
      <FootBar><ConversationFoot conversation={conversation} /></FootBar>
      <ConversationMenu conversation={conversation} />
    </AboveKeyboard>
  )
}

const LoadedConversation = ({ id }: { id: string }): ReactElement =>
  <Loadable query={useConversation(id)}>{(conversation) => <OpenConversation key={id} conversation={conversation} />}</Loadable>

export const ConversationScreen = ({ route }: ScreenProps<'Conversation'>): ReactElement =>
  <MembersOnly icon="message-outline" title={common('signInNeeded')}><LoadedConversation id={route.params.id} /></MembersOnly>

const styles = StyleSheet.create({
  head: { borderBottomWidth: 1 },
  home: { ...COLUMN, paddingLeft: GUTTER, paddingRight: 8, paddingTop: 8, paddingBottom: 4 },
})
