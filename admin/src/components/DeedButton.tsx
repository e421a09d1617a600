import Button from '@mui/material/Button'
import TextField from '@mui/material/TextField'
import Typography from '@mui/material/Typography'
import { useState, type ReactElement } from 'react'
import { api } from '@latchkey/client/api/api'
import { toApiError } from '@latchkey/client/api/ApiError'
import { REASON_LENGTH } from '@latchkey/contract/rules/moderation'
import type { ListingFile, Party } from '@latchkey/contract/schemas/moderation'
import { ConfirmDialog } from '@latchkey/web-ui/ConfirmDialog'
import { useDeed } from '@/hooks/useDeed'
import { nameOf } from '@/lang/format'
import { deedEffect, deedLabel, words } from '@/lang/words'

interface DeedButtonProps {
  deed: Parameters<typeof deedEffect>[0]
  /** Whom it is done to, where the page shows more than one person. */
  whom?: string
  danger?: boolean
  /** The person concerned is emailed the reason. */
  emailed?: boolean
  settlesReport?: boolean
  send: (reason: string) => Promise<unknown>
}

/** Asks for the reason, then takes the action. What was typed outlasts a failure, and the dialog being closed. */
export const DeedButton = ({ deed, whom, danger, emailed, settlesReport, send }: DeedButtonProps): ReactElement => {
  const [asking, setAsking] = useState(false)
  const [reason, setReason] = useState('')
  const { mutate, isPending, error } = useDeed(deed, send)
  const fault = error ? toApiError(error).fields.reason : undefined
  const confirm = (): void => mutate(reason, { onSuccess: () => setAsking(false) })
  return (
    <>
      <Button variant={danger ? 'contained' : 'outlined'} color={danger ? 'error' : 'primary'} sx={{ overflowWrap: 'anywhere' }} onClick={() => setAsking(true)}>{deedLabel(deed)} {whom}</Button>
      {asking && (
        <ConfirmDialog title={deedLabel(deed)} confirmLabel={deedLabel(deed)} danger={danger} busy={isPending} error={!fault && error} onConfirm={confirm} onCancel={() => setAsking(false)}>
          {whom && <Typography sx={{ mb: 1, fontWeight: 700, overflowWrap: 'anywhere' }}>{whom}</Typography>}
          <Typography sx={{ mb: 2.5 }}>{deedEffect(deed)} {settlesReport && words('alsoSettles')}</Typography>
          <TextField
            label={words('reason')}
            value={reason}
            onChange={(event) => setReason(event.target.value)}
            error={Boolean(fault)}
            helperText={fault ?? words(emailed ? 'emailedReason' : 'loggedReason')}
            autoFocus
            fullWidth
            multiline
            minRows={3}
            slotProps={{ htmlInput: { maxLength: REASON_LENGTH }, formHelperText: { 'aria-live': 'polite' } }}
          />
        </ConfirmDialog>
      )}
    </>
  )
}

/** Hides a listing or restores it. A hiding settles the report that led to it. */
export const HidingButton = ({ file: { listing: { id }, hidden, owner }, reportId }: { file: ListingFile, reportId?: string }): ReactElement | null => owner && (hidden
  ? <DeedButton key="restore" deed="restoreListing" emailed send={(reason) => api('POST /admin/listings/:id/restore', { params: { id }, body: { reason } })} />
  : <DeedButton key="hide" deed="hideListing" danger emailed settlesReport={Boolean(reportId)} send={(reason) => api('POST /admin/listings/:id/hide', { params: { id }, body: { reason, reportId } })} />)

/** Suspends someone or reinstates them. A suspension settles the report that led to it. */
export const SuspensionButton = ({ party, reportId }: { party: Party, reportId?: string }): ReactElement => {
  const params = { ref: party.ref }
  return party.suspended
    ? <DeedButton key="reinstate" deed="reinstate" whom={nameOf(party)} emailed send={(reason) => api('POST /admin/accounts/:ref/reinstate', { params, body: { reason } })} />
    : <DeedButton key="suspend" deed="suspend" whom={nameOf(party)} danger emailed settlesReport={Boolean(reportId)} send={(reason) => api('POST /admin/accounts/:ref/suspend', { params, body: { reason, reportId } })} />
}
