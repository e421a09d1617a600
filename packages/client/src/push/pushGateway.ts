import { nanoid } from 'nanoid'
import { createDeviceStore } from '../device/deviceStore'

/** It quotes nothing that anyone wrote, since a message might give an address to a locked screen. */
export interface PushMessage { conversationId: string }

/** The seam where a push vendor would plug in. */
export interface PushGateway {
  /** Asks if the system still allows asking. @returns whether notifications are allowed. */
  requestPermission: () => Promise<boolean>
  getToken: () => Promise<string>
  /** @returns a function that stops listening. */
  onMessage: (listener: (message: PushMessage) => void) => () => void
}

export interface LocalPushGateway extends PushGateway {
  /** Raises an event as a vendor's push would. */
  emit: (message: PushMessage) => void
}

const useLocalToken = createDeviceStore('pushToken', { token: '' })

/** The gateway with no vendor behind it: its token is made up, and its events are raised on the device itself. */
export const createLocalPushGateway = (requestPermission: PushGateway['requestPermission']): LocalPushGateway => {
  const listeners = new Set<(message: PushMessage) => void>()
  return {
    requestPermission,
    getToken: async () => {
      useLocalToken.setState(({ token }) => ({ token: token || `local:${nanoid()}` }))
      return useLocalToken.getState().token
    },
    onMessage: (listener) => {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    emit: (message) => listeners.forEach((listener) => listener(message)),
  }
}
