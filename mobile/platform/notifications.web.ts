import { platform } from '@latchkey/client/platform'
import type { PushMessage } from '@latchkey/client/push/pushGateway'
import type { PushPermission } from '@latchkey/client/push/usePush'
import { pushWords } from '@latchkey/client/push/words'

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'unasked' } as const

let tapped: ((message: PushMessage) => void) | undefined

export const readPermission = async (): Promise<PushPermission> => 'Notification' in window ? PERMISSIONS[Notification.permission] : 'denied'

export const askPermission = async (): Promise<boolean> => await Notification.requestPermission() === 'granted'

/** A page cannot open its browser's settings. */
export const openSettings = (): void => platform.notify(pushWords('browserSettings'), 'info')

export const showNotification = async (message: PushMessage): Promise<void> => {
  new Notification(pushWords('title'), { body: pushWords('body'), tag: message.conversationId }).onclick = () => tapped?.(message)
}

export const handleNotifications = (onTap: (message: PushMessage) => void): (() => void) => {
  tapped = onTap
  return () => {
    tapped = undefined
  }
}
