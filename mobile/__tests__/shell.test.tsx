import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { card, pageOf, refusal, renderApp, USER } from './support/renderApp'

test('the shortlist draws its homes, and one that has gone can be removed', async () => {
  const gone = card({ id: 'c'.repeat(24), title: 'Let already', available: false, saved: true })
  const { calls } = await renderApp('Shortlist', { replies: { 'GET /shortlist': pageOf(card({ saved: true }), gone), [`DELETE /shortlist/${gone.id}`]: '' } })
  expect(await screen.findByText('Bright two-bed terrace')).toBeOnTheScreen()
  expect(screen.getByText('No longer available')).toBeOnTheScreen()
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove from shortlist' })[1])
  await waitFor(() => expect(calls.map((call) => call.key)).toContain(`DELETE /shortlist/${gone.id}`))
})

test('a guest sees the empty shortlist, signs in and comes back to it', async () => {
  await renderApp('Shortlist', {
    user: null,
    replies: {
      'POST /auth/code': '',
      'POST /auth/verify': ({ body }) => body.code === '004217' ? { accessToken: 'a', refreshToken: 'r', user: USER } : refusal(401, 'wrong_code', 'That code is wrong.'),
      'GET /shortlist': pageOf(card({ saved: true })),
    },
  })
  expect(screen.getByText('Tap the heart on a home to keep it here.')).toBeOnTheScreen()
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }))
  fireEvent.changeText(await screen.findByLabelText('Email address'), USER.email)
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }))
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '111111')
  expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen()
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '004 217')
  expect(await screen.findByText('Bright two-bed terrace')).toBeOnTheScreen()
})

test('with no connection and nothing saved, a screen says so under the banner', async () => {
  await renderApp('Shortlist', { online: false })
  expect(await screen.findByText('You\'re offline')).toBeOnTheScreen()
  expect(screen.getByText(/^Offline\./)).toBeOnTheScreen()
})
