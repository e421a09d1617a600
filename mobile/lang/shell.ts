import { defineWords } from '@latchkey/contract/lang/defineWords'

export const shellWords = defineWords({
  Results: 'Results',
  Map: 'Map',
  Listing: 'Home',
  Enquiry: 'Enquire',
  Conversation: 'Conversation',
  CloseAccount: 'Close account',
  Credits: 'Credits',
})
