import type { ReportReason, ReportStatus } from '../choices'
import { defineWords } from './defineWords'

export const reportReasonLabel = defineWords<ReportReason>({
  scam: 'Scam or fraud',
  misleading: 'Misleading',
  discriminatory: 'Discriminatory',
  offensive: 'Offensive',
  alreadyLet: 'Already let',
  other: 'Other',
})

export const reportStatusLabel = defineWords<ReportStatus>({
  open: 'Open',
  reviewing: 'Reviewing',
  actioned: 'Actioned',
  dismissed: 'Dismissed',
})
