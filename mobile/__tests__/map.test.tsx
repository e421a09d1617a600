import { fireEvent, render, screen } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { Providers } from '@/components/Providers'
import { AreaMap } from '@/platform/AreaMap'
import { card, pageOf, refusal, renderApp } from './support/renderApp'

jest.mock('expo-constants', () => ({ __esModule: true, ...jest.requireActual('expo-constants'), default: { expoConfig: { extra: {} } } }))

const LEEDS = { id: 'leeds', label: 'Leeds', kind: 'city', lat: 53.8, lng: -1.55, bounds: { south: 53.75, west: -1.65, north: 53.87, east: -1.43 } }
const PINS = [{ lat: 53.82, lng: -1.58, count: 2 }, { lat: 53.82, lng: -1.57, count: 1 }, { lat: 53.77, lng: -1.48, count: 1 }]

const openMap = (replies = {}) => renderApp('Map', {
  params: { q: 'Leeds', radius: '5' },
  replies: { 'GET /listings/pins': { items: PINS, count: 4 }, 'GET /listings': { ...pageOf(card()), count: 4, place: LEEDS }, ...replies },
})

const pinNames = () => screen.getAllByRole('button', { name: /homes?\. / }).map((pin) => pin.props['aria-label'])

beforeEach(() => {
  Constants.expoConfig.extra.hasAndroidMapKey = true
})

test('pins are counted, split on zooming in, and stop at the rounded points', async () => {
  await openMap()
  expect(await screen.findByText('4 homes within 5 miles of the centre of Leeds')).toBeOnTheScreen()
  const map = screen.getByTestId('results-map')
  fireEvent(map, 'regionChangeComplete', { latitude: 53.8, longitude: -1.55, latitudeDelta: 0.5, longitudeDelta: 0.5 })
  expect(pinNames()).toEqual(['3 homes. List them.', '1 home. Show it.'])
  fireEvent(map, 'regionChangeComplete', { latitude: 53.82, longitude: -1.575, latitudeDelta: 0.01, longitudeDelta: 0.01 })
  expect(screen.UNSAFE_getAllByType('Marker').map(({ props }) => props.coordinate.longitude.toFixed(6))).toEqual(['-1.580000', '-1.570000'])
  expect(map.props[Platform.OS === 'ios' ? 'cameraZoomRange' : 'maxZoomLevel']).toBeDefined()
})

test('a tap lists that pin\'s homes', async () => {
  const { calls } = await openMap()
  fireEvent.press(await screen.findByRole('button', { name: '3 homes. List them.' }))
  expect(await screen.findByText('Bright two-bed terrace')).toBeOnTheScreen()
  expect(calls.at(-1).query).toMatchObject({ q: 'Leeds', radius: 5, within: '53.82,-1.58,53.82,-1.57' })
  expect(screen.getByRole('button', { name: '3 homes. List them.' })).toBeSelected()
  fireEvent.press(screen.getByRole('button', { name: 'Close this list' }))
  expect(screen.queryByText('3 homes here')).toBeNull()
})

test('a refusal is shown, with a retry', async () => {
  await openMap({ 'GET /listings/pins': refusal(404, 'place_not_found', 'We couldn\'t find that place.') })
  expect(await screen.findByText('We couldn\'t find that place.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen()
})

test('with no key, Android explains itself and never opens the map, and iOS needs none', async () => {
  Constants.expoConfig.extra.hasAndroidMapKey = false
  await openMap()
  expect(await screen.findByText(Platform.OS === 'android' ? 'This build has no map' : /^4 homes/)).toBeOnTheScreen()
  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(Platform.OS === 'android' ? 0 : 1)
})

test.each([true, false])('a home\'s area is a circle and never a pin (Android key: %s)', async (hasKey) => {
  Constants.expoConfig.extra.hasAndroidMapKey = hasKey
  render(<Providers><AreaMap centre={{ lat: 53.82, lng: -1.58 }} areaName="Headingley, Leeds" /></Providers>)
  const drawn = hasKey || Platform.OS === 'ios'
  expect(await (drawn ? screen.findByLabelText(/Headingley, Leeds/) : screen.findByText(/without a map/))).toBeOnTheScreen()
  expect(screen.UNSAFE_queryAllByType('Circle').map(({ props }) => props.center)).toEqual(drawn ? [{ latitude: 53.82, longitude: -1.58 }] : [])
  expect(screen.UNSAFE_queryAllByType('Marker')).toEqual([])
})
