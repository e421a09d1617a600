import { fireEvent, screen } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import { card, renderApp } from './support/renderApp'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))

const { id, photo, ...summary } = card()

const home = (fields = {}) => ({
  ...summary,
  id,
  view: 'public',
  status: 'live',
  ownerId: 'c'.repeat(24),
  owner: { id: 'c'.repeat(24), displayName: 'Test Landlord' },
  advertiser: 'landlord',
  nation: 'england',
  description: 'A terrace on [hidden].',
  deposit: 150_000,
  furnished: 'part',
  petsAllowed: true,
  studentsSuitable: false,
  inclusions: [],
  features: ['Garden'],
  photos: [photo, { ...photo, url: '/photos/2' }],
  material: { epcRating: 'C' },
  questions: [],
  updatedAt: summary.publishedAt,
  ...fields,
})

const open = (reply) => renderApp('Listing', { params: { id }, replies: { [`GET /listings/${id}`]: reply } })

test('a stranger gets the facts, the photos and a promise of the address', async () => {
  await open(home())
  expect(await screen.findByText('£300 a week')).toBeTruthy()
  expect(screen.getAllByText('Not provided')).toHaveLength(8)
  expect(screen.getByText('The full address appears when you send an enquiry')).toBeTruthy()
  expect(screen.getByText('Words shown as [hidden] would give away the address.')).toBeTruthy()
  expect(screen.getByRole('button', { name: 'Enquire' })).toBeTruthy()

  fireEvent(screen.getByTestId('photos'), 'layout', { nativeEvent: { layout: { width: 390, height: 260 } } })
  expect(await screen.findByLabelText('Photo 1 of 2')).toBeTruthy()
})

test('a contact can copy the address, and shares a link that has none', async () => {
  await open(home({ view: 'contact', conversationId: 'd'.repeat(24), addressFull: '47 Alder Road, Leeds', postcode: 'LS6 2QT' }))
  fireEvent.press(await screen.findByRole('button', { name: 'Copy address' }))
  expect(setStringAsync).toHaveBeenLastCalledWith('47 Alder Road, Leeds, LS6 2QT')
  expect(screen.getByRole('button', { name: 'Open conversation' })).toBeTruthy()

  fireEvent.press(screen.getByRole('button', { name: 'Share' }))
  await screen.findByText('Share this home')
  fireEvent.press(await screen.findByRole('button', { name: 'Copy link' }))
  expect(setStringAsync).toHaveBeenLastCalledWith(`https://homes.example/homes/${id}`)
  expect(await screen.findByText('Link copied. It does not include the address.')).toBeTruthy()
})

test.each([['scotland', 'Landlord registration number'], ['northernIreland', 'Domestic rates']])('a home in %s lists "%s"', async (nation, label) => {
  await open(home({ nation }))
  expect(await screen.findByText(label)).toBeTruthy()
})

test('a hidden home shows its label and nothing else', async () => {
  await open({ id, withheld: true, available: false, status: 'hidden', saved: false })
  expect(await screen.findByText('No longer available')).toBeTruthy()
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull()
})
