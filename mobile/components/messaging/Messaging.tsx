import { useEffect, type ReactElement } from 'react'
import { AppState } from 'react-native'
import { LiveMessages } from '@latchkey/client/messaging/live'
import type { PushMessage } from '@latchkey/client/push/pushGateway'
import { usePush } from '@latchkey/client/push/usePush'
import { navigator } from '@/navigation/linking'
import { handleNotifications, showNotification } from '@/platform/notifications'
import { localGateway, pushDevice } from '@/platform/push'

const isOnScreen = ({ conversationId }: PushMessage): boolean => {
  const route = navigator.getCurrentRoute()
  return AppState.currentState !== 'background' && route?.name === 'Conversation' && (route.params as { id: string }).id === conversationId
}

const notify = (message: PushMessage): void => {
  if (!isOnScreen(message)) {
    // The message is in the app whether or not the system will show this.
    showNotification(message).catch(() => undefined)
  }
}

const openConversation = ({ conversationId }: PushMessage): void => navigator.navigate('Conversation', { id: conversationId })

/** Draws nothing. It runs the socket, and turns what arrives into notifications where they are wanted and allowed. */
export const Messaging = (): ReactElement => {
  const allowed = usePush(pushDevice).permission === 'granted'
  useEffect(() => {
    const stops = allowed ? [pushDevice.gateway.onMessage(notify), handleNotifications(openConversation)] : []
    return () => stops.forEach((stop) => stop())
  }, [allowed])
  return <LiveMessages onIncoming={localGateway.emit} />
}
