import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import type { Frequency } from '@latchkey/contract/choices'
import type { Alert, AlertChanges } from '@latchkey/contract/schemas/alerts'
import { messageOf, toApiError } from '../api/ApiError'
import { platform } from '../platform'
import { changeAlert, wasDeleted } from './useAlerts'

export interface AlertFormProps { alert: Alert, onClose: () => void }

/** All that a form for an alert's name and frequency draws and can do. */
export interface AlertForm {
  name: string
  frequency: Frequency
  nameError?: string
  /** Why the last save failed, if it was not the name. */
  error?: string
  busy: boolean
  setName: (name: string) => void
  setFrequency: (frequency: Frequency) => void
  /** Saves what has changed, with a new search if one is given. */
  submit: (search?: AlertChanges) => void
}

export const useAlertForm = (alert: Alert, onDone: () => void): AlertForm => {
  const [name, setName] = useState(alert.name)
  const [frequency, setFrequency] = useState(alert.frequency)
  const { mutate, isPending, error } = useMutation({
    mutationFn: (changes: AlertChanges) => changeAlert(alert.id, changes),
    onSuccess: onDone,
    onError: (cause) => {
      if (wasDeleted(cause)) {
        platform.notify(messageOf(cause), 'error')
        onDone()
      }
    },
  })
  const failure = error ? toApiError(error) : undefined
  return {
    name,
    frequency,
    nameError: failure?.fields.name,
    error: failure?.fields.name ? undefined : failure?.message,
    busy: isPending,
    setName,
    setFrequency,
    submit: (search) => {
      const changes = { ...search, ...name !== alert.name && { name }, ...frequency !== alert.frequency && { frequency } }
      if (Object.keys(changes).length === 0) {
        onDone()
      } else {
        mutate(changes)
      }
    },
  }
}
