import { useMutation } from '@tanstack/react-query'
import { nanoid } from 'nanoid'
import { useState } from 'react'
import type { FieldErrors } from '@latchkey/contract/schemas/checkInput'
import type { Listing } from '@latchkey/contract/schemas/listingViews'
import type { EnquiryInput } from '@latchkey/contract/schemas/messaging'
import { api } from '../api/api'
import { toApiError } from '../api/ApiError'
import { queryClient } from '../cache/queryClient'
import { rememberHome } from '../homes/useHome'
import { currentUser, setUser, useUser } from '../session/session'
import { KEYS, refresh } from './cache'
import { editDraft, useDraft, type Draft } from './drafts'
import { readEnquiry } from './enquiryDraft'
import { enquiryWords as words } from './words'

export interface EnquiryField { value: string, onChange: (value: string) => void, error?: string }

export interface EnquiryForm {
  /** `name` is the field's name on the server, such as `body` or `answerField(id)`. */
  field: (name: string) => EnquiryField
  /** @returns the faults that stopped it, if any. */
  send: () => FieldErrors
  sending: boolean
  /** Why it has not gone, to show beside the button. */
  failure?: string
}

/** Once it is sent, the cached listing gains its address and `conversationId`, which is the screen's cue to move on. */
export const useEnquiry = (listing: Listing): EnquiryForm => {
  const draftName = `enquiry:${listing.id}`
  const draft: Draft = { body: words('prefilled'), displayName: useUser()?.displayName ?? '', ...useDraft(draftName) }
  const [tried, setTried] = useState(false)
  const checked = readEnquiry(draft, listing, nanoid())

  const enquiry = useMutation({
    mutationFn: (body: EnquiryInput) => api('POST /conversations', { body }),
    onSuccess: (conversation, { displayName }) => {
      const user = currentUser()
      if (user && displayName) {
        setUser({ ...user, displayName })
      }
      queryClient.setQueryData([KEYS.conversation, conversation.id], conversation)
      rememberHome(conversation.listing)
      refresh(KEYS.inbox)
      editDraft(draftName, null)
    },
    // The landlord may have changed their questions, or an enquiry whose answer was lost may have arrived.
    onError: () => refresh('listing', listing.id),
  })

  const refusal = enquiry.error && toApiError(enquiry.error)
  const faults: FieldErrors = tried && !checked.ok ? checked.fields : {}
  const count = Object.keys(faults).length
  return {
    field: (name) => ({ value: draft[name] ?? '', onChange: (value) => editDraft(draftName, { [name]: value }), error: faults[name] }),
    send: () => {
      setTried(true)
      if (!checked.ok) {
        return checked.fields
      }
      enquiry.mutate(checked.value)
      return {}
    },
    sending: enquiry.isPending,
    failure: count > 0 ? words('fix', { count }) : refusal?.status === 400 ? words('changed') : refusal?.message,
  }
}
