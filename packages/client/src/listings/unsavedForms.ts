// What was typed and not saved. It outlives a reload and an expired session, but not a sign-out.
import { nanoid } from 'nanoid'
import { createDeviceStore } from '../device/deviceStore'
import type { Edit } from './merge'

/** One tab's form at one moment. A new listing has no `listingId`. */
export interface UnsavedForm extends Edit { key: string, listingId?: string }

const useForms = createDeviceStore<{ forms: UnsavedForm[] }>('listingForms', { forms: [] }, { keepOnExpiry: true })

/** The form that was kept last, for a listing or for a new one. */
export const latestUnsavedForm = (listingId: string | undefined): UnsavedForm | undefined =>
  useForms.getState().forms.filter((form) => form.listingId === listingId).at(-1)

/** Puts a form, or nothing, in the place of an earlier one, and gives its key. Keys are never reused, so a tab cannot replace what another has typed since. */
export const replaceUnsavedForm = (earlier: string | undefined, form?: Omit<UnsavedForm, 'key'>): string => {
  const key = nanoid()
  useForms.setState(({ forms }) => ({ forms: [...forms.filter((other) => other.key !== earlier), ...form ? [{ ...form, key }] : []] }))
  return key
}

export const forgetUnsavedForms = (listingId: string): void => useForms.setState(({ forms }) => ({ forms: forms.filter((form) => form.listingId !== listingId) }))

export const hasUnsavedForm = (): boolean => useForms.getState().forms.length > 0
