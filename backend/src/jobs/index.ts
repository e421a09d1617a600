import { accountJobs } from './accountJobs'
import { alertJobs } from './alertJobs'
import type { Job } from './job'
import { messagingJobs } from './messagingJobs'
import { photoJobs } from './photoJobs'

export const jobs: Job[] = [...accountJobs, ...alertJobs, ...messagingJobs, ...photoJobs]
