import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { messageOf } from '@latchkey/client/api/ApiError'
import { conversationWords as words } from '@latchkey/client/messaging/words'
import { useUnblock } from '@latchkey/client/safety/useBlocks'
import type { Conversation } from '@latchkey/contract/schemas/messaging'
import { Button } from '@/components/Button'
import { ErrorText } from '@/components/ErrorText'
import { Composer } from './Composer'

/** The input, or why there is none. */
export const ConversationFoot = ({ conversation: { id, otherParty, blockedByMe, status } }: { conversation: Conversation }): ReactElement => {
  const unblock = useUnblock()
  if (status === 'closed') {
    return <Text variant="bodyMedium" style={styles.centred}>{words('ended')}</Text>
  }
  return !blockedByMe ? <Composer conversationId={id} /> : (
    <>
      <Text variant="bodyLarge" style={styles.centred}>{words('blocked')}</Text>
      {unblock.error && <ErrorText>{messageOf(unblock.error)}</ErrorText>}
      <Button compact mode="outlined" loading={unblock.isPending} onPress={() => unblock.mutate(otherParty.id)}>{words('unblock')}</Button>
    </>
  )
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } })
