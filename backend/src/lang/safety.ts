import { defineWords } from '@latchkey/contract/lang/defineWords'

export const safetyWords = defineWords({
  blockSelf: 'You can\'t block yourself.',
  nobodyToBlock: 'There is no open account to block.',
  unmet: 'Someone you have no conversation with',
  unnamed: 'Someone who gave no name',
})
