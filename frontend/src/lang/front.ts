import { defineWords } from '@latchkey/contract/lang/defineWords'

export const frontWords = defineWords({
  title: 'Homes to rent, direct from landlords',
  promises: 'How it works',
  directTitle: 'Talk to the landlord',
  direct: 'Send an enquiry in a few taps and carry on in Messages. Nobody stands in between, and there is no fee to pay.',
  factsTitle: 'See the facts first',
  facts: 'Rent, deposit, bills and council tax are on every home’s page. The full address follows when you enquire.',
  alertsTitle: 'Hear about new homes',
  alerts: 'Save a search as an alert, and get new matches by email at once, daily or weekly.',
  landlordTitle: 'Have a home to let?',
  landlord: 'List it yourself, ask renters your own questions and reply in one place.',
  listHome: 'List a home',
})
