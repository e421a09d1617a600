import NotificationsActive from '@mui/icons-material/NotificationsActive'
import NotificationsNone from '@mui/icons-material/NotificationsNone'
import Button from '@mui/material/Button'
import { lazy, Suspense, type ReactElement } from 'react'
import { useSaveAlert } from '@latchkey/client/alerts/useSaveAlert'
import type { Search } from '@latchkey/contract/rules/search'

const AlertSavedDialog = lazy(() => import('./AlertSavedDialog'))

/** Saves a search as an alert, then offers to change its name and frequency. */
export const SaveAlertButton = ({ search }: { search: Search }): ReactElement => {
  const { label, on, busy, press, saved, close } = useSaveAlert(search)
  return (
    <>
      <Button variant="outlined" startIcon={on ? <NotificationsActive /> : <NotificationsNone />} loading={busy} loadingPosition="start" onClick={press}>{label}</Button>
      <Suspense>{saved && <AlertSavedDialog alert={saved} onClose={close} />}</Suspense>
    </>
  )
}
