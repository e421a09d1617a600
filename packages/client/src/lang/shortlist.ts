import { defineWords } from '@latchkey/contract/lang/defineWords'

export const shortlistWords = defineWords({
  save: 'Save to shortlist',
  remove: 'Remove from shortlist',
  emptyTitle: 'No saved homes yet',
  empty: 'Tap the heart on a home to keep it here.',
})
