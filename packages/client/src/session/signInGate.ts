import { create } from 'zustand'
import { currentUser } from './session'

const useGate = create<{ waiting: (() => void) | null }>(() => ({ waiting: null }))

/** Runs an action now for someone signed in. A guest is asked to sign in, and the action then completes. */
export const requireSignIn = (action: () => void = () => undefined): void => {
  if (currentUser()) {
    action()
  } else {
    useGate.setState({ waiting: action })
  }
}

/** True while the shell should show sign-in. */
export const useSignInAsked = (): boolean => useGate((gate) => gate.waiting !== null)

/** Closes sign-in, and runs the action that asked for it if the user did sign in. */
export const closeSignIn = (): void => {
  const { waiting } = useGate.getState()
  useGate.setState({ waiting: null })
  if (currentUser()) {
    waiting?.()
  }
}
