import { resumeErasing } from '@/services/closing/erasing'
import { purgeReports } from '@/services/closing/purge'
import type { Job } from './job'

export const accountJobs: Job[] = [
  { name: 'resume erasing', every: '2 seconds', run: resumeErasing },
  { name: 'purge reports', every: '1 hour', run: purgeReports },
]
