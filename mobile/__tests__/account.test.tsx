import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { shareAsync } from 'expo-sharing'
import { currentUser, leaveSession } from '@latchkey/client/session/session'
import { Providers } from '@/components/Providers'
import { ReportSheet } from '@/components/ReportSheet'
import { pageOf, refusal, renderApp, USER } from './support/renderApp'

const mockFiles = new Map()
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function Directory() {
    return { exists: mockFiles.size > 0, delete: () => mockFiles.clear() }
  },
  File: function File(_folder, name) {
    return { uri: name, create: () => undefined, write: (text) => mockFiles.set(name, text) }
  },
}))

const WHEN = '2027-01-04T09:00:00.000Z'
const OTHER = 'd'.repeat(24)
const COUNTS = { alerts: 3, savedHomes: 12, liveListings: 2, otherListings: 0, blocks: 0, devices: 2, conversations: 0, reports: 0 }
const LISTS = {
  'GET /blocks': pageOf({ blockerId: USER.id, blockedId: OTHER, displayName: 'Test Landlord', createdAt: WHEN }),
  'GET /reports/mine': pageOf({ id: OTHER, targetType: 'conversation', listingTitle: null, reason: 'scam', status: 'reviewing', createdAt: WHEN }),
  'GET /me/sessions': pageOf({ id: OTHER, name: 'Latchkey app on Android', current: true, createdAt: WHEN, lastSeenAt: WHEN }),
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }))

test('Account draws its lists, and its switch and Unblock reach the server', async () => {
  const { calls } = await renderApp('Account', { replies: { ...LISTS, 'PATCH /me': ({ body }) => ({ ...USER, ...body }), [`DELETE /blocks/${OTHER}`]: '' } })
  expect(await screen.findByText('Being reviewed')).toBeOnTheScreen()
  expect(await screen.findByText('This device')).toBeOnTheScreen()
  fireEvent(screen.getByLabelText('Push for messages'), 'valueChange', false)
  await waitFor(() => expect(currentUser().pushMessages).toBe(false))
  press('Unblock Test Landlord')
  await waitFor(() => expect(calls.map(({ key }) => key)).toContain(`DELETE /blocks/${OTHER}`))
})

test('the download goes to the share sheet as it was written, and leaves the phone with its owner', async () => {
  await renderApp('Account', { replies: { ...LISTS, 'GET /me/export': '{\n  "profile": {}\n}\n' } })
  press('Download my data')
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^latchkey-data-.*\.json$/), expect.anything()))
  expect([...mockFiles.values()]).toEqual(['{\n  "profile": {}\n}\n'])
  await act(async () => leaveSession())
  expect(mockFiles.size).toBe(0)
})

test('closing shows the user\'s numbers, waits for the word, and ends on the confirmation', async () => {
  await renderApp('CloseAccount', { replies: { 'GET /account/closure': COUNTS, 'GET /me': USER, 'DELETE /account': '' } })
  expect(await screen.findByText('12 saved homes')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Close my account' })).toBeDisabled()
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'Delete ')
  press('Close my account')
  expect(await screen.findByText('Your account is closed')).toBeOnTheScreen()
  await waitFor(() => expect(currentUser()).toBeNull())
  expect(screen.queryByText('This account has been closed')).toBeNull()
})

test('a closing that fails leaves the user signed in, and says so', async () => {
  await renderApp('CloseAccount', { replies: { 'GET /me': USER, 'DELETE /account': refusal(503, 'unavailable', 'Try again in a moment.') } })
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE')
  press('Close my account')
  expect(await screen.findByText('Nothing was closed. Try again in a moment.')).toBeOnTheScreen()
  expect(currentUser()).toEqual(USER)
})

test('the credits draw', async () => {
  await renderApp('Credits', { user: null })
  expect(screen.getByText('Reading photos in the HEIC format.')).toBeOnTheScreen()
})

test('the report sheet sends a reason and thanks the user', async () => {
  const { calls } = await renderApp('Credits', { replies: { 'POST /reports': {} } })
  const target = { targetType: 'conversation', targetId: OTHER }
  screen.unmount()
  render(<Providers><ReportSheet target={target} open onClose={() => undefined} /></Providers>)
  fireEvent.press(await screen.findByRole('radio', { name: 'Offensive' }))
  press('Submit')
  expect(await screen.findByText('Thanks, our team will review this.')).toBeOnTheScreen()
  expect(calls.find(({ key }) => key === 'POST /reports').body).toEqual({ ...target, reason: 'offensive', details: '' })
})
