import type { Job } from './job'

export const photoJobs: Job[] = []
