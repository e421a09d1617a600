import { sendReminders } from '@/services/messaging/reminders'
import type { Job } from './job'

export const messagingJobs: Job[] = [{ name: 'email about unread messages', every: '30 seconds', run: sendReminders }]
