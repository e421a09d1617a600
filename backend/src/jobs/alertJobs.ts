import { sendInstantAlerts, sendTimedAlerts } from '@/services/alerts/runs'
import type { Job } from './job'

// Two jobs, so that the long run at 08:00 does not hold up instant alerts.
export const alertJobs: Job[] = [
  { name: 'send instant alerts', every: '10 seconds', run: sendInstantAlerts },
  { name: 'send daily and weekly alerts', every: '10 seconds', run: sendTimedAlerts },
]
