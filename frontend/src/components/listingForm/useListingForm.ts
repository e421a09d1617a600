import { toNestErrors } from '@hookform/resolvers'
import { useEffect, useRef, useState } from 'react'
import { useForm, type Path, type Resolver, type UseFormReturn } from 'react-hook-form'
import { useNavigate } from 'react-router'
import { toApiError } from '@latchkey/client/api/ApiError'
import type { Editor } from '@latchkey/client/listings/editor'
import { byFormField, readListing, type ListingBody, type TypedListing } from '@latchkey/client/listings/form'
import { knownLocation } from '@latchkey/client/listings/location'
import type { Choices, Clash } from '@latchkey/client/listings/merge'
import { previewListing } from '@latchkey/client/listings/ownListings'
import { reasonOf } from '@latchkey/client/listings/reasonOf'
import { createUploader, type Uploader } from '@latchkey/client/listings/uploads'
import { formWords } from '@latchkey/client/listings/words'
import { currentUser } from '@latchkey/client/session/session'
import type { FieldErrors } from '@latchkey/contract/schemas/checkInput'
import type { Listing } from '@latchkey/contract/schemas/listingViews'

export type Intent = 'preview' | 'save' | 'publish'

export interface ListingFormState {
  form: UseFormReturn<TypedListing, unknown, ListingBody>
  uploader: Uploader
  /** The button that was pressed last. */
  intent: Intent
  submit: (intent: Intent) => Promise<void>
  /** Why the last try came to nothing. */
  trouble?: string
  preview?: Listing
  closePreview: () => void
  /** What was changed both here and elsewhere, while the landlord is being asked about it. */
  clashes: Clash[]
  settle: (choices: Choices) => void
  closeClashes: () => void
}

const asErrors = (faults: FieldErrors): Record<string, { type: string, message: string }> =>
  Object.fromEntries(Object.entries(faults).map(([path, message]) => [path, { type: 'rule', message }]))

/** The state of the form that creates or edits a listing. */
export const useListingForm = (editor: Editor): ListingFormState => {
  const navigate = useNavigate()
  const [clashes, setClashes] = useState<Clash[]>([])
  const [intent, setIntent] = useState<Intent>('save')
  const [trouble, setTrouble] = useState<string>()
  const [preview, setPreview] = useState<Listing>()
  const judgedAs = useRef<Listing['status']>('draft')

  const resolver: Resolver<TypedListing, unknown, ListingBody> = (typed, _context, options) => {
    const read = readListing({ ...typed, displayName: currentUser()?.displayName ?? typed.displayName }, judgedAs.current, knownLocation(typed.postcode))
    return read.ok ? { values: read.value, errors: {} } : { values: {}, errors: toNestErrors(asErrors(read.fields), options) }
  }
  const form = useForm({ resolver, defaultValues: editor.typed(), shouldFocusError: false })

  const [uploader] = useState(() => createUploader((photo) => {
    form.setValue('photos', [...form.getValues('photos'), photo], { shouldValidate: form.formState.isSubmitted })
  }))
  useEffect(() => uploader.removeAll, [uploader])
  // A save that was held up by uploads stops saying so once they are done.
  useEffect(() => uploader.useUploads.subscribe((uploads) => uploads.length === 0 && setTrouble(undefined)), [uploader])

  // The form changes its values in place, so the editor gets a copy.
  useEffect(() => form.subscribe({ formState: { values: true }, callback: ({ values }) => editor.type(structuredClone(values)) }), [form, editor])
  useEffect(() => {
    window.addEventListener('pagehide', editor.keepAgain)
    return () => {
      window.removeEventListener('pagehide', editor.keepAgain)
      editor.keepAgain()
    }
  }, [editor])

  /** Gives true if the listing had changed elsewhere, and the save is to be tried again with those changes in it. */
  const send = async (wanted: Intent, body: ListingBody): Promise<boolean> => {
    const [unfinished] = uploader.useUploads.getState()
    if (wanted === 'preview') {
      setPreview(await previewListing({ listing: editor.listing(), body, displayName: form.getValues('displayName') }))
    } else if (unfinished) {
      setTrouble(formWords(unfinished.fault ? 'failedUploads' : 'stillUploading'))
    } else if (editor.clashes().length > 0) {
      setClashes(editor.clashes())
    } else if (await editor.save(body, wanted === 'publish') === 'behind') {
      return true
    } else {
      await navigate('/my-listings')
    }
    return false
  }

  const showRefusal = (error: unknown): void => {
    for (const [path, fault] of Object.entries(asErrors(byFormField(toApiError(error).fields)))) {
      form.setError(path as Path<TypedListing>, fault)
    }
    setTrouble(formWords('notSaved', { reason: reasonOf(error) }))
  }

  const submit = async (wanted: Intent): Promise<void> => {
    setIntent(wanted)
    setTrouble(undefined)
    const live = wanted === 'publish' || (wanted === 'save' && editor.listing()?.status === 'live')
    // A home whose photos are on their way is not told that it needs one.
    judgedAs.current = live && uploader.useUploads.getState().length === 0 ? 'live' : 'draft'
    let behind = false
    await form.handleSubmit((body) => send(wanted, body).then((again) => void (behind = again), showRefusal))()
    if (behind) {
      await resubmit(wanted)
    }
  }

  const resubmit = (wanted: Intent): Promise<void> => {
    form.reset(editor.typed(), { keepSubmitCount: true, keepIsSubmitted: true })
    return submit(wanted)
  }

  const closeClashes = (): void => setClashes([])
  const settle = (choices: Choices): void => {
    closeClashes()
    editor.settle(choices)
    void resubmit(intent)
  }

  return { form, uploader, intent, submit, trouble, preview, closePreview: () => setPreview(undefined), clashes, settle, closeClashes }
}
