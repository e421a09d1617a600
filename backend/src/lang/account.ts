import { defineWords } from '@latchkey/contract/lang/defineWords'

export const accountWords = defineWords({
  browserOn: '%{browser} on %{system}',
  androidApp: '%{product} app on Android',
  appleApp: '%{product} app on iPhone or iPad',
  unknownDevice: 'Unknown device',
  exportAbout: 'Your %{product} data. Money is in pence, times are in UTC, and photos are at %{site} followed by their url.',
  erasedQuestion: 'A question from the landlord',
  closedSubject: 'Your %{product} account is closed',
  closedHeading: 'Your account is closed',
  closedErased: 'You are signed out everywhere. Your name, email address, saved homes, alerts and blocks are erased, and so are the addresses, text and photos of any homes that you listed.',
  closedKept: 'People you wrote to keep your messages, from "%{formerUser}". Reports by you or about you stay with our moderators, without your name or email address, until %{days} days after they are settled.',
  closedLast: 'This is our last email. If you sign in again with this address, you start a new, empty account.',
  privacyLink: 'What we keep, and why',
})
