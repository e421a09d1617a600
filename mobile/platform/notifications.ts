import * as Notifications from 'expo-notifications'
import { Linking } from 'react-native'
import type { PushMessage } from '@latchkey/client/push/pushGateway'
import type { PushPermission } from '@latchkey/client/push/usePush'
import { pushWords } from '@latchkey/client/push/words'

const CHANNEL = 'messages'

/** Android shows nothing, not even its question, until there is a channel. Elsewhere this does nothing. */
const ensureChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL, { name: pushWords('channel'), importance: Notifications.AndroidImportance.HIGH })

export const readPermission = async (): Promise<PushPermission> => {
  const { granted, status } = await Notifications.getPermissionsAsync()
  return granted ? 'granted' : status === 'undetermined' ? 'unasked' : 'denied'
}

export const askPermission = async (): Promise<boolean> => {
  await ensureChannel()
  return (await Notifications.requestPermissionsAsync()).granted
}

export const openSettings = (): void => void Linking.openSettings()

/** A conversation's later notification replaces its earlier one. */
export const showNotification = async ({ conversationId }: PushMessage): Promise<void> => {
  await ensureChannel()
  await Notifications.scheduleNotificationAsync({
    identifier: conversationId,
    content: { title: pushWords('title'), body: pushWords('body') },
    trigger: { channelId: CHANNEL },
  })
}

/** Shows notifications even over the open app, until the returned function is called, which also clears them. */
export const handleNotifications = (onTap: (message: PushMessage) => void): (() => void) => {
  Notifications.setNotificationHandler({ handleNotification: async () => ({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }) })
  const taps = Notifications.addNotificationResponseReceivedListener(({ notification }) => onTap({ conversationId: notification.request.identifier }))
  return () => {
    taps.remove()
    void Notifications.dismissAllNotificationsAsync()
  }
}
