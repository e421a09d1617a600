import { createDeviceStore } from '../device/deviceStore'
import type { TypedListing } from './form'

const NEW = 'new'

const useForms = createDeviceStore<Record<string, TypedListing | undefined>>('listingForms', {}, { keepOnExpiry: true })

/** What was typed and not saved, for a listing or for a new one. It outlives a reload and an expired session, but not a sign-out. */
export const unsavedForm = (id: string | undefined): TypedListing | undefined => useForms.getState()[id ?? NEW]

/** Keeps what has been typed, or with nothing, forgets it. */
export const keepUnsavedForm = (id: string | undefined, typed?: TypedListing): void => useForms.setState({ [id ?? NEW]: typed })
