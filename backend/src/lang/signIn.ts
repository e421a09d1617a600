import { defineWords } from '@latchkey/contract/lang/defineWords'

export const signInWords = defineWords({
  subject: '%{code} is your %{product} sign-in code',
  heading: 'Your sign-in code',
  validity: 'It works once, for %{minutes} minutes.',
  notYou: 'If you didn\'t ask for it, you can ignore this email. We will never phone or message you to ask for it.',
  wrongCode: 'That code is wrong or has expired. Check the latest email, or send a new code.',
  locked: 'Too many wrong codes, so sign-in is locked.',
  justSent: 'We have just sent you a code.',
  tooManyCodes: 'Your network has reached the limit of %{limit} sign-in codes an hour.',
  noAccount: 'There is no account for this email address.',
})
