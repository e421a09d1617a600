import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'
import type { User } from '@latchkey/contract/schemas/users'
import { api, type Body } from '../api/api'
import { toApiError } from '../api/ApiError'
import { platform } from '../platform'
import { setUser } from '../session/session'
import { accountWords } from './words'

/** Changes go one at a time, so that the last tap wins and an old reply never replaces a newer one. */
const useProfileChange = (): UseMutationResult<User, Error, Body<'PATCH /me'>> =>
  useMutation({ mutationFn: (body) => api('PATCH /me', { body }), onSuccess: setUser, scope: { id: 'profile' } })

const whyNotSaved = (error: Error | null): string | undefined => {
  const failure = error && toApiError(error)
  return failure ? failure.fields.displayName ?? accountWords('notSaved', { cause: failure.message }) : undefined
}

export interface NameForm { name: string, changed: boolean, busy: boolean, error?: string, setName: (name: string) => void, save: () => void }

export const useNameForm = (user: User): NameForm => {
  const [draft, setDraft] = useState<string | null>(null)
  const change = useProfileChange()
  const saved = user.displayName ?? ''
  const name = draft ?? saved
  const onSuccess = (): void => {
    // Anything typed while it was being saved stays.
    setDraft((now) => now === name ? null : now)
    platform.notify(accountWords('nameSaved'), 'success')
  }
  return {
    name,
    changed: name !== saved,
    busy: change.isPending,
    error: name === change.variables?.displayName ? whyNotSaved(change.error) : undefined,
    setName: setDraft,
    save: () => void (name !== saved && change.mutate({ displayName: name }, { onSuccess })),
  }
}

export const PREFERENCES = ['pushMessages', 'emailMessages'] as const
export type PreferenceName = typeof PREFERENCES[number]

export interface Preference { label: string, hint: string, on: boolean, error?: string, set: (on: boolean) => void }

/** A switch that moves at once, and moves back with a reason if it could not be saved. */
export const usePreference = (user: User, name: PreferenceName): Preference => {
  const change = useProfileChange()
  return {
    label: accountWords(name),
    hint: accountWords(`${name}Hint`),
    on: change.isPending ? Boolean(change.variables[name]) : user[name],
    error: whyNotSaved(change.error),
    set: (on) => change.mutate({ [name]: on }),
  }
}
