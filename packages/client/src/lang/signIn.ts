import { defineWords } from '@latchkey/contract/lang/defineWords'

export const signInWords = defineWords({
  title: 'Sign in or create an account',
  intro: 'We\'ll email you a six-digit code. There is no password.',
  email: 'Email address',
  send: 'Send code',
  codeTitle: 'Check your email',
  sentTo: 'Enter the code we sent to %{email}. It works for %{minutes} minutes.',
  code: 'Six-digit code',
  checking: 'Checking the code',
  resend: 'Resend',
  resendIn: 'Resend in %{seconds} s',
  resent: 'We have sent a new code.',
  otherEmail: 'Use a different email',
  locked: 'Too many wrong codes. You can try again in %{wait}.',
  outbox: 'This is a local run, so no email leaves the server. The code is printed in the terminal where it was started, and saved in the outbox of its data folder.',
})
