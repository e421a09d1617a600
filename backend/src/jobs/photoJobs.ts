import { purgeUnusedPhotos } from '@/services/photos/photos'
import type { Job } from './job'

export const photoJobs: Job[] = [{ name: 'purge unused photos', every: '1 hour', run: purgeUnusedPhotos }]
