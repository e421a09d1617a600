import { create } from 'zustand'
import type { SignedIn, User } from '@latchkey/contract/schemas/users'
import { createDeviceStore, wipeDevice } from '../device/deviceStore'
import { keepTokens } from './tokens'

/** Why a session ended without this device asking. */
export type Ending = 'session_ended' | 'account_closed'

const useSession = createDeviceStore<{ user: User | null }>('session', { user: null })
/** Whose unsent work is on this device. */
const useLastUser = createDeviceStore<{ id: string | null }>('lastUser', { id: null }, { keepOnExpiry: true })
const useEnding = create<{ ending: Ending | null }>(() => ({ ending: null }))

/** The signed-in user, or null for a guest. */
export const useUser = (): User | null => useSession((session) => session.user)

export const currentUser = (): User | null => useSession.getState().user

export const currentUserId = (): string | null => currentUser()?.id ?? null

/** Who is signed in, or was until their session ended by itself. */
export const lastUserId = (): string | null => useLastUser.getState().id

/** Calls back whenever someone signs in or out. */
export const onAccountChange = (listener: (userId: string | null, previousId: string | null) => void): (() => void) =>
  useSession.subscribe(({ user }, previous) => {
    if (user?.id !== previous.user?.id) {
      listener(user?.id ?? null, previous.user?.id ?? null)
    }
  })

/** Records the user as the server last gave them. */
export const setUser = (user: User): void => {
  if ((lastUserId() ?? user.id) !== user.id) {
    wipeDevice()
  }
  useLastUser.setState({ id: user.id })
  useSession.setState({ user })
}

export const enterSession = async ({ user, ...tokens }: SignedIn): Promise<void> => {
  await keepTokens(tokens)
  dismissEnding()
  setUser(user)
}

/** Forgets the session on this device. With an `ending`, the user is told why. */
export const leaveSession = (ending: Ending | null = null): void => {
  void keepTokens(null)
  wipeDevice({ sparingKept: ending === 'session_ended' })
  useEnding.setState({ ending })
}

/** The reason to show on the signed-out notice, until it is dismissed. */
export const useSessionEnding = (): Ending | null => useEnding((state) => state.ending)

/** Calls back when a session ends by itself, with no word of why. */
export const onSessionEnded = (listener: () => void): (() => void) =>
  useEnding.subscribe(({ ending }) => ending === 'session_ended' && listener())

export const dismissEnding = (): void => useEnding.setState({ ending: null })
