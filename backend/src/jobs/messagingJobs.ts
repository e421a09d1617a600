import type { Job } from './job'

export const messagingJobs: Job[] = []
