import { defineWords } from '@latchkey/contract/lang/defineWords'

export const alertWords = defineWords({
  tooMany: 'You can have up to %{limit} alerts. Delete one to make room.',
  noAlert: 'That alert no longer exists.',
  subject: { one: '1 new home for %{name}', other: '%{count} new homes for %{name}' },
  more: { one: '1 more new home matches.', other: '%{count} more new homes match.' },
  seeAll: 'See all',
  why: 'You are getting this because you saved this search as an alert on %{product}.',
  unsubscribe: 'Unsubscribe',
  manage: 'Manage your alerts',
  askHeading: 'Turn off this alert?',
  ask: 'We will stop emailing you new homes for “%{name}”. Your other alerts stay as they are.',
  turnOff: 'Turn off this alert',
  offHeading: 'This alert is off',
  off: 'We won\'t email you any more homes for it. You can turn it on again from your alerts.',
  goneHeading: 'This alert has been deleted',
  gone: 'We won\'t email you any more homes for it.',
  badLinkHeading: 'This link is incomplete',
  badLink: 'Open it again from the email, or turn the alert off from your alerts.',
})
