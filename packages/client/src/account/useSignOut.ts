import { useState } from 'react'
import type { Confirmation } from '../confirmation'
import { hasUnsavedForm } from '../listings/unsavedForms'
import { draftCount } from '../messaging/drafts'
import { useQueued } from '../messaging/live'
import { signOut } from '../session/signOut'
import { useTaps } from '../shortlist/hearts'
import { accountWords as words } from './words'

const describeUnsent = (): string[] => ([
  ['unsentMessages', useQueued.getState().queued.length],
  ['unsentDrafts', draftCount()],
  ['unsentHearts', useTaps.getState().taps.length],
  ['unsentListing', Number(hasUnsavedForm())],
] as const).filter(([, count]) => count > 0).map(([kind, count]) => words(kind, { count }))

/** Signing out wipes the device, so it asks first if anything is held nowhere else. */
export const useSignOut = (): { press: () => void, question?: Confirmation } => {
  const [unsent, setUnsent] = useState<string[]>([])
  const dismiss = (): void => setUnsent([])
  const leave = (): void => {
    dismiss()
    void signOut()
  }
  return {
    press: () => {
      const found = describeUnsent()
      return found.length > 0 ? setUnsent(found) : leave()
    },
    question: unsent.length === 0 ? undefined : {
      title: words('unsentTitle'),
      children: words('unsent', { things: unsent.join(', ') }),
      confirmLabel: words('signOutAnyway'),
      danger: true,
      onConfirm: leave,
      onCancel: dismiss,
    },
  }
}
