import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { REPORT_REASONS, type ReportReason, type ReportTarget } from '@latchkey/contract/choices'
import { reportReasonLabel } from '@latchkey/contract/lang/reportLabels'
import { LIMITS } from '@latchkey/contract/limits'
import { api } from '../api/api'
import { messageOf } from '../api/ApiError'
import { queryClient } from '../cache/queryClient'
import { createDeviceStore } from '../device/deviceStore'
import { safetyWords } from './words'

export interface Target { targetType: ReportTarget, targetId: string }

export interface ReportSheetProps { target: Target, open: boolean, onClose: () => void }

interface Draft { targetId: string, reason: ReportReason | null, details: string }

export const REPORTS_KEY = ['reports']

export const REASON_CHOICES = REPORT_REASONS.map((value) => ({ value, label: reportReasonLabel(value) }))

const BLANK: Draft = { targetId: '', reason: null, details: '' }

/** The last report that was begun, so that dismissing the sheet loses nothing. */
const useDraft = createDeviceStore<Draft>('reportDraft', BLANK, { keepOnExpiry: true })

/** All that the report sheet draws and can do. */
export interface ReportForm extends Omit<Draft, 'targetId'> {
  title: string
  intro: string
  reasonError?: string
  detailsHint: string
  error?: string
  busy: boolean
  sent: boolean
  setReason: (value: string) => void
  setDetails: (details: string) => void
  submit: () => void
}

export const useReportForm = ({ targetType, targetId }: Target): ReportForm => {
  const { reason, details } = useDraft((draft) => draft.targetId === targetId ? draft : BLANK)
  const [tried, setTried] = useState(false)
  const sending = useMutation({
    mutationFn: (chosen: ReportReason) => api('POST /reports', { body: { targetType, targetId, reason: chosen, details } }),
    onSuccess: () => {
      useDraft.setState(BLANK)
      void queryClient.invalidateQueries({ queryKey: REPORTS_KEY })
    },
  })
  const edit = (change: Partial<Draft>): void => useDraft.setState({ targetId, reason, details, ...change })
  return {
    title: safetyWords(`${targetType}Title`),
    intro: safetyWords(`${targetType}Intro`),
    reason,
    details,
    reasonError: tried && !reason ? safetyWords('reasonNeeded') : undefined,
    detailsHint: safetyWords('detailsUsed', { used: details.length, limit: LIMITS.reportDetails }),
    error: sending.error ? messageOf(sending.error) : undefined,
    busy: sending.isPending,
    sent: sending.isSuccess,
    setReason: (value) => edit({ reason: REPORT_REASONS.find((each) => each === value) ?? null }),
    setDetails: (typed) => edit({ details: typed }),
    submit: () => reason ? sending.mutate(reason) : setTried(true),
  }
}
