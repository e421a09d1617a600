import { useState } from 'react'
import type { Radius } from '@latchkey/contract/choices'
import type { Alert } from '@latchkey/contract/schemas/alerts'
import { useFilterForm, type FilterForm } from '../search/useFilterForm'
import { usePlaceEntry, type PlaceEntry } from '../search/usePlaceEntry'
import { useAlertForm, type AlertForm } from './useAlertForm'

/** A form for the whole of an alert, its search included. */
export interface AlertEditor {
  form: AlertForm
  entry: PlaceEntry
  radius: Radius
  setRadius: (radius: Radius) => void
  filterForm: FilterForm
  /** True while the filters have a fault. */
  blocked: boolean
  submit: () => void
}

export const useAlertEditor = (alert: Alert, onDone: () => void): AlertEditor => {
  const form = useAlertForm(alert, onDone)
  const entry = usePlaceEntry(alert)
  const filterForm = useFilterForm(alert.filters)
  const [radius, setRadius] = useState(alert.radiusMiles)
  const { filters } = filterForm
  const submit = async (): Promise<void> => {
    const place = await entry.resolve()
    if (place && filters) {
      const { placeId, placeLabel, lat, lng } = place
      form.submit({ placeId, placeLabel, lat, lng, radiusMiles: radius, filters })
    }
  }
  // The location field may have scrolled out of sight, so its fault is repeated beside the button.
  return { form: { ...form, error: entry.error ?? form.error, busy: form.busy || entry.resolving }, entry, radius, setRadius, filterForm, blocked: !filters, submit: () => void submit() }
}
