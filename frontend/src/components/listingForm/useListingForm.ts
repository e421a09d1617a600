import { toNestErrors } from '@hookform/resolvers'
import { nanoid } from 'nanoid'
import { useEffect, useRef, useState } from 'react'
import { useForm, type Path, type Resolver, type UseFormReturn } from 'react-hook-form'
import { useNavigate } from 'react-router'
import { toApiError } from '@latchkey/client/api/ApiError'
import { byFormField, readListing, typedListingOf, type ListingBody, type TypedListing } from '@latchkey/client/listings/form'
import { knownLocation } from '@latchkey/client/listings/location'
import { previewListing, saveListing } from '@latchkey/client/listings/ownListings'
import { reasonOf } from '@latchkey/client/listings/reasonOf'
import { keepUnsavedForm, unsavedForm } from '@latchkey/client/listings/unsavedForms'
import { createUploader, type Uploader } from '@latchkey/client/listings/uploads'
import { formWords } from '@latchkey/client/listings/words'
import { currentUser } from '@latchkey/client/session/session'
import type { FieldErrors } from '@latchkey/contract/schemas/checkInput'
import type { Listing } from '@latchkey/contract/schemas/listingViews'

export type Intent = 'preview' | 'save' | 'publish'

export interface ListingFormState {
  form: UseFormReturn<TypedListing, unknown, ListingBody>
  uploader: Uploader
  /** True if the form opened with unsaved typing in it. */
  restored: boolean
  /** The button that was pressed last. */
  intent: Intent
  submit: (intent: Intent) => Promise<void>
  /** Why the last try came to nothing. */
  trouble?: string
  preview?: Listing
  closePreview: () => void
}

const asErrors = (faults: FieldErrors): Record<string, { type: string, message: string }> =>
  Object.fromEntries(Object.entries(faults).map(([path, message]) => [path, { type: 'rule', message }]))

/** The state of the form that creates or edits a listing. */
export const useListingForm = (listing: Listing | undefined): ListingFormState => {
  const id = listing?.id
  const navigate = useNavigate()
  const [user] = useState(currentUser)
  const [unsaved] = useState(() => unsavedForm(id))
  // Not kept with the typing, or a second tab could save over the first one's listing.
  const [clientId] = useState(() => nanoid())
  const [intent, setIntent] = useState<Intent>('save')
  const [trouble, setTrouble] = useState<string>()
  const [preview, setPreview] = useState<Listing>()
  const judgedAs = useRef<Listing['status']>('draft')

  const resolver: Resolver<TypedListing, unknown, ListingBody> = (typed, _context, options) => {
    const read = readListing({ ...typed, displayName: currentUser()?.displayName ?? typed.displayName }, judgedAs.current, knownLocation(typed.postcode))
    return read.ok ? { values: read.value, errors: {} } : { values: {}, errors: toNestErrors(asErrors(read.fields), options) }
  }
  const form = useForm({ resolver, defaultValues: unsaved ?? typedListingOf(listing), shouldFocusError: false })

  const [uploader] = useState(() => createUploader((photo) => {
    form.setValue('photos', [...form.getValues('photos'), photo], { shouldValidate: form.formState.isSubmitted })
  }))
  useEffect(() => uploader.removeAll, [uploader])
  // A save that was held up by uploads stops saying so once they are done.
  useEffect(() => uploader.useUploads.subscribe((uploads) => uploads.length === 0 && setTrouble(undefined)), [uploader])

  useEffect(() => {
    let kept = JSON.stringify(form.getValues())
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const typed = JSON.stringify(values)
        // A change that lands just after signing out must not put the address back on the device.
        if (typed !== kept && currentUser()?.id === user?.id) {
          kept = typed
          keepUnsavedForm(id, JSON.parse(typed))
        }
      },
    })
  }, [form, id, user])

  const send = async (wanted: Intent, body: ListingBody): Promise<void> => {
    const displayName = form.getValues('displayName')
    if (wanted === 'preview') {
      setPreview(await previewListing({ id, body, displayName }))
      return
    }
    const [unfinished] = uploader.useUploads.getState()
    if (unfinished) {
      setTrouble(formWords(unfinished.fault ? 'failedUploads' : 'stillUploading'))
      return
    }
    const status = wanted === 'publish' ? 'live' : id ? undefined : 'draft'
    await saveListing({ id, status, body: id ? body : { ...body, clientId }, displayName })
    keepUnsavedForm(id)
    await navigate('/my-listings')
  }

  const showRefusal = (error: unknown): void => {
    for (const [path, fault] of Object.entries(asErrors(byFormField(toApiError(error).fields)))) {
      form.setError(path as Path<TypedListing>, fault)
    }
    setTrouble(formWords('notSaved', { reason: reasonOf(error) }))
  }

  const submit = (wanted: Intent): Promise<void> => {
    setIntent(wanted)
    setTrouble(undefined)
    judgedAs.current = wanted === 'publish' || (wanted === 'save' && listing?.status === 'live') ? 'live' : 'draft'
    return form.handleSubmit((body) => send(wanted, body).catch(showRefusal))()
  }

  return { form, uploader, restored: Boolean(unsaved), intent, submit, trouble, preview, closePreview: () => setPreview(undefined) }
}
