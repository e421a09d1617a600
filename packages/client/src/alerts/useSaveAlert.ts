import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { LIMITS } from '@latchkey/contract/limits'
import { matchQueryOf, type Search } from '@latchkey/contract/rules/search'
import type { Alert } from '@latchkey/contract/schemas/alerts'
import { api } from '../api/api'
import { messageOf } from '../api/ApiError'
import { platform } from '../platform'
import { requireSignIn } from '../session/signInGate'
import { changeAlert, updateAlerts, useAlerts } from './useAlerts'
import { alertWords } from './words'

/** All that the "Save as alert" control draws and can do. */
export interface SaveAlert {
  label: string
  /** This search is already an alert, and it is on. */
  on: boolean
  busy: boolean
  press: () => void
  /** The alert whose name and frequency are on offer to change. */
  saved?: Alert
  close: () => void
}

const spelling = (search: Search): string => JSON.stringify(matchQueryOf(search))

const alertFor = (search: Search, alerts: Alert[] = []): Alert | undefined => alerts.find((alert) => spelling(alert) === spelling(search))

/** The list is read first, so that a retry, or a guest who turns out to have this alert, makes no second copy. */
const save = async (search: Search): Promise<Alert> => {
  const { items } = await api('GET /alerts')
  const existing = alertFor(search, items)
  if (existing) {
    return changeAlert(existing.id, { active: true })
  }
  const alert = await api('POST /alerts', { body: { ...search, name: search.placeLabel.slice(0, LIMITS.alertName), frequency: 'instant' } })
  updateAlerts(() => [alert, ...items])
  return alert
}

/** One press saves an instant alert. A guest is asked to sign in, and the save then completes. */
export const useSaveAlert = (search: Search): SaveAlert => {
  const [saved, setSaved] = useState<Alert>()
  const on = alertFor(search, useAlerts().data)?.active ?? false
  const { mutate, isPending } = useMutation({
    mutationFn: save,
    // The second press of a double click waits, and so finds the alert that the first made.
    scope: { id: 'saveAlert' },
    onSuccess: setSaved,
    onError: (error) => platform.notify(messageOf(error), 'error'),
  })
  return {
    label: alertWords(on ? 'alertOn' : 'saveAsAlert'),
    on,
    busy: isPending,
    press: () => requireSignIn(() => mutate(search)),
    saved,
    close: () => setSaved(undefined),
  }
}
