import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { pageOf, refusal, renderApp, USER } from './support/renderApp'

const ALERT = {
  id: 'c'.repeat(24),
  userId: USER.id,
  name: 'Near work',
  placeId: 'leeds',
  placeLabel: 'Leeds',
  kind: 'city',
  lat: 53.8,
  lng: -1.55,
  radiusMiles: 5,
  filters: { maxRent: 120_000 },
  sort: 'newest',
  frequency: 'daily',
  active: true,
  lastSentAt: null,
  createdAt: '2027-01-01T09:00:00.000Z',
}

const renderAlerts = (replies = {}) => {
  let alert = ALERT
  return renderApp('Alerts', { replies: { 'GET /alerts': () => pageOf(alert), [`PATCH /alerts/${ALERT.id}`]: ({ body }) => alert = { ...alert, ...body }, ...replies } })
}

test('an alert shows its criteria and UK time, and can be turned off', async () => {
  await renderAlerts()
  expect(await screen.findByText('Homes within 5 miles of the centre of Leeds · Up to £1,200')).toBeOnTheScreen()
  expect(screen.getByText(/^Daily: 08:00 UK time/)).toBeOnTheScreen()
  fireEvent(screen.getByLabelText('Emails for Near work'), 'valueChange', false)
  expect(await screen.findByText('Off. No emails are sent.')).toBeOnTheScreen()
})

test('editing sends the new frequency with the search', async () => {
  const { calls } = await renderAlerts()
  fireEvent.press(await screen.findByRole('button', { name: 'Edit Near work' }))
  fireEvent.press(screen.getByRole('radio', { name: /^Weekly/ }))
  fireEvent.changeText(screen.getByLabelText('Max rent'), '1,500')
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
  await waitFor(() => expect(calls.find(({ key }) => key.startsWith('PATCH'))?.body).toMatchObject({ frequency: 'weekly', placeId: 'leeds', filters: { maxRent: 150_000 } }))
  expect(await screen.findByText(/Up to £1,500/)).toBeOnTheScreen()
})

test('a delete that fails says so, and the alert stays', async () => {
  await renderAlerts({ [`DELETE /alerts/${ALERT.id}`]: refusal(503, 'unavailable', 'Try again in a moment.') })
  fireEvent.press(await screen.findByRole('button', { name: 'Delete Near work' }))
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1))
  expect(await screen.findByText('Try again in a moment.')).toBeOnTheScreen()
  expect(screen.getByText('Near work', { includeHiddenElements: true })).toBeOnTheScreen()
})
