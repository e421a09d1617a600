import { defineWords } from '@latchkey/contract/lang/defineWords'

export const pushWords = defineWords({
  title: 'New message',
  body: 'Open the conversation to read it.',
  channel: 'Messages',
  off: 'Notifications are off',
  offHint: 'Messages still arrive in the app.',
  settings: 'Open settings',
  turnOn: 'Turn on',
  browserSettings: 'Allow notifications in your browser\'s settings for this site.',
})
