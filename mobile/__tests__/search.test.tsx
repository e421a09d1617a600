import { act, configure, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { Platform, ScrollView } from 'react-native'
import { describeCard } from '@latchkey/client/cards/describeCard'
import { describeRecent, rememberSearch } from '@latchkey/client/search/recentSearches'
import { useHeart } from '@latchkey/client/shortlist/useHeart'
import { card, pageOf, renderApp } from './support/renderApp'

// Each of these is called whenever its row is drawn, so their calls count redraws.
jest.mock('@latchkey/client/cards/describeCard', () => {
  const actual = jest.requireActual('@latchkey/client/cards/describeCard')
  return { ...actual, describeCard: jest.fn(actual.describeCard) }
})
jest.mock('@latchkey/client/shortlist/useHeart', () => ({ useHeart: jest.fn(jest.requireActual('@latchkey/client/shortlist/useHeart').useHeart) }))
jest.mock('@latchkey/client/search/recentSearches', () => {
  const actual = jest.requireActual('@latchkey/client/search/recentSearches')
  return { ...actual, describeRecent: jest.fn(actual.describeRecent) }
})

configure({ asyncUtilTimeout: 20_000 })

const LEEDS = { id: 'leeds', label: 'Leeds', kind: 'city', lat: 53.8, lng: -1.55, bounds: { south: 53.75, west: -1.62, north: 53.85, east: -1.48 } }
const KENT = { id: 'kent', label: 'Kent', kind: 'county', lat: 51.2, lng: 0.7, bounds: { south: 50.9, west: 0, north: 51.5, east: 1.5 } }
const HOMES = Array.from({ length: 1_000 }, (_, index) => card({ id: index.toString(16).padStart(24, '0'), title: `Home ${index}`, distanceMiles: 1.24 }))
const ROW_HEIGHT = 300

const listings = ({ query: { limit, filters, cursor = '0' } }) => {
  const next = Number(cursor) + 100
  return { items: limit === 0 ? [] : HOMES.slice(Number(cursor), next), nextCursor: next < HOMES.length ? String(next) : null, count: filters ? 12 : HOMES.length, place: LEEDS }
}

const REPLIES = {
  'GET /listings': listings,
  'GET /listings/popular': pageOf({ place: LEEDS, count: 1_000 }),
  'GET /places': ({ query }) => ({ items: [LEEDS, KENT].filter(({ label }) => label.startsWith(query.q)) }),
  'GET /shortlist': pageOf(),
  [`PUT /shortlist/${HOMES[1].id}`]: '',
}

const showResults = async () => {
  const rendered = await renderApp('Results', { params: { q: 'Leeds', radius: '5' }, replies: REPLIES })
  await screen.findByText('Home 2')
  return rendered
}

const button = (name) => screen.getByRole('button', { name })
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)
const homesRedrawn = () => [...new Set([describeCard, useHeart].flatMap((spy) => spy.mock.calls.map(([home]) => home.title)))]

test('a suggestion and the native radius picker make the search', async () => {
  const { calls } = await renderApp('Search', { replies: REPLIES })
  type('Town, area or postcode', 'Ken')
  fireEvent.press(await screen.findByRole('button', { name: 'Kent, County' }))
  expect(calls.filter(({ key }) => key === 'GET /places').at(-1).query).toEqual({ q: 'Ken' })
  if (Platform.OS === 'ios') {
    fireEvent.press(button('Search radius, This area only'))
  }
  fireEvent(screen.getByLabelText('Search radius'), 'valueChange', 3, 2)
  expect(screen.getByText(/^This radius covers only part of Kent/)).toBeOnTheScreen()
  fireEvent(screen.getByLabelText('Town, area or postcode'), 'submitEditing')
  expect(await screen.findByText('Home 0')).toBeOnTheScreen()
  expect(calls.find(({ key }) => key === 'GET /listings').query).toMatchObject({ placeId: 'kent', radius: 3, sort: 'newest' })
})

test('the sheet counts as it changes, and will not apply a range that is the wrong way round', async () => {
  const { calls } = await showResults()
  fireEvent.press(button('Filters'))
  expect(await screen.findByText('1,000 homes match')).toBeOnTheScreen()
  type('Min rent', '2000')
  type('Max rent', '1000')
  expect(screen.getByText('The minimum rent is higher than the maximum.')).toBeOnTheScreen()
  expect(button('Apply')).toBeDisabled()
  type('Max rent', '')
  fireEvent.press(within(screen.getByLabelText('Max bedrooms')).getByRole('radio', { name: 'Studio' }))
  fireEvent(screen.getByLabelText('Pets allowed'), 'valueChange', true)
  expect(await screen.findByText('12 homes match')).toBeOnTheScreen()
  fireEvent.press(button('Apply'))
  expect(await screen.findByText('12 homes')).toBeOnTheScreen()
  expect(JSON.parse(calls.findLast(({ key }) => key === 'GET /listings').query.filters)).toEqual({ minRent: 200_000, maxBeds: 0, pets: true })
})

test('a heart redraws one card', async () => {
  const { calls } = await showResults()
  const heart = screen.getAllByRole('button', { name: 'Save to shortlist' })[1]
  jest.clearAllMocks()
  fireEvent.press(heart)
  await waitFor(() => expect(calls.map(({ key }) => key)).toContain(`PUT /shortlist/${HOMES[1].id}`))
  await waitFor(() => expect(useHeart).toHaveBeenCalledWith(expect.objectContaining({ saved: true })))
  expect(screen.getAllByRole('button', { name: 'Remove from shortlist' })).toHaveLength(1)
  expect(homesRedrawn()).toEqual(['Home 1'])
})

test('typing a place redraws no list', async () => {
  await renderApp('Search', { replies: REPLIES })
  act(() => rememberSearch({ placeLabel: 'York', lat: 53.96, lng: -1.08, radiusMiles: 5, filters: {}, sort: 'newest' }))
  expect(describeRecent).toHaveBeenCalled()
  jest.clearAllMocks()
  type('Town, area or postcode', 'Lee')
  await screen.findByRole('button', { name: 'Leeds, City' })
  expect(describeRecent).not.toHaveBeenCalled()
})

test('typing a rent redraws no card', async () => {
  await showResults()
  expect(homesRedrawn()).toContain('Home 2')
  fireEvent.press(button('Filters'))
  jest.clearAllMocks()
  type('Max rent', '1200')
  await screen.findByText('12 homes match')
  expect(homesRedrawn()).toEqual([])
})

test('scrolling through 1,000 results does not grow the mounted rows', async () => {
  await showResults()
  const mounted = []
  for (const row of [10, ...Array.from({ length: 10 }, (_, page) => 100 * page + 97)]) {
    await waitFor(() => {
      fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView).at(-1), {
        nativeEvent: { contentOffset: { x: 0, y: row * ROW_HEIGHT }, contentSize: { width: 390, height: HOMES.length * ROW_HEIGHT }, layoutMeasurement: { width: 390, height: 800 } },
      })
      expect(screen.queryAllByText(`Home ${row}`).length).toBe(1)
    })
    mounted.push(screen.getAllByText(/^Home \d+$/, { includeHiddenElements: true }).length)
  }
  expect(screen.getByText('That’s every home for this search.')).toBeOnTheScreen()
  expect(Math.max(...mounted)).toBeLessThan(20)
})
