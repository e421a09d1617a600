import { defineWords } from '@latchkey/contract/lang/defineWords'

export const moderationWords = defineWords({
  noAccount: 'We have no account, report or suspension for that.',
  noListing: 'There is no published listing with that id.',
  yourOwn: 'This concerns you, so another moderator has to deal with it.',
  otherReport: 'This report is about something else.',
  alreadyHidden: 'This listing is already hidden.',
  notHidden: 'This listing is not hidden.',
  ownerLeft: 'The owner has closed their account, so this listing is gone for good.',
  alreadySuspended: 'This person is already suspended.',
  notSuspended: 'This person is not suspended.',
  notMarked: 'This person is not marked.',
  reportMoved: 'This report is already marked “%{status}”.',
  reportedAgain: 'The same person has reported this again, and that report is still open.',

  reason: 'The reason given: %{reason}',
  openListing: 'See your listing',
  openAccount: 'Go to your account',
  hideListingSubject: 'Your listing has been hidden',
  hideListing: 'A moderator has hidden “%{title}”. Renters can no longer find it or enquire about it, and only a moderator can restore it.',
  restoreListingSubject: 'Your listing has been restored',
  restoreListing: 'A moderator has restored “%{title}”. It is back as it was before it was hidden.',
  suspendSubject: 'Your account has been suspended',
  suspend: 'A moderator has suspended your account. Your listings are hidden, and you cannot send messages or get alerts. You can still sign in to download your data or close the account.',
  reinstateSubject: 'Your account has been reinstated',
  reinstate: 'A moderator has lifted your suspension. You can use your account again.',

  suspendedModerator: 'That account is suspended. Have it reinstated first.',
  notModerator: 'That email is not a moderator\'s.',
  moderatorAdded: '%{email} is a moderator, and can sign in by code at /admin.',
  moderatorRemoved: '%{email} is no longer a moderator.',
})
