import { defineWords } from '@latchkey/contract/lang/defineWords'

export const shellWords = defineWords({
  // In the order that the tab shows them, so that voice control can match it.
  tabWithUnread: '%{number} %{title} unread',
  Results: 'Results',
  Map: 'Map',
  Listing: 'Home',
  Enquiry: 'Enquire',
  Conversation: 'Conversation',
  CloseAccount: 'Close account',
  Credits: 'Credits',
})
