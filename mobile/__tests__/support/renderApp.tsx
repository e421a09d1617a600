import { act, render } from '@testing-library/react-native'
import { AxiosError } from 'axios'
import { queryClient } from '@latchkey/client/cache/queryClient'
import { setOnline } from '@latchkey/client/device/online'
import { setPlatform } from '@latchkey/client/platform'
import { leaveSession, setUser } from '@latchkey/client/session/session'
import { Providers } from '@/components/Providers'
import { navigator } from '@/navigation/linking'
import { RootNavigator } from '@/navigation/RootNavigator'
import { appPlatform } from '@/platform/appPlatform'

export const USER = {
  id: 'a'.repeat(24),
  email: 'renter@example.test',
  displayName: 'Test Renter',
  createdAt: '2027-01-01T09:00:00.000Z',
  status: 'active',
  moderator: false,
  pushMessages: true,
  emailMessages: true,
}

export const card = (fields = {}) => ({
  id: 'b'.repeat(24),
  withheld: false,
  available: true,
  title: 'Bright two-bed terrace',
  rentPcm: 130_000,
  rentPw: 30_000,
  bedrooms: 2,
  propertyType: 'house',
  approxArea: 'Headingley, Leeds',
  approxLat: 53.82,
  approxLng: -1.58,
  availableFrom: '2020-01-01',
  publishedAt: '2027-01-01T09:00:00.000Z',
  saved: false,
  demo: false,
  photo: { url: '/photos/1', width: 1200, height: 800 },
  ...fields,
})

export const pageOf = (...items) => ({ items, nextCursor: null })

/** A reply that is a refusal. */
export const refusal = (status, code, message, more = {}) => ({ refused: { status, data: { code, message, ...more } } })

let answers = {}
let calls = []

const adapter = async (config) => {
  const key = `${config.method.toUpperCase()} ${config.url}`
  const call = { key, query: config.params, body: config.data && JSON.parse(config.data) }
  calls.push(call)
  const answer = key in answers ? answers[key] : refusal(404, 'not_found', `No reply is set for ${key}.`)
  const data = await (typeof answer === 'function' ? answer(call) : answer)
  if (data?.refused) {
    throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, data.refused)
  }
  return { status: 200, data, headers: {}, config }
}

/**
 * Draws the whole native app at one screen, with canned replies by "METHOD /path" (a value, or a function of the call).
 * This shows that the native components draw and respond. The browser tests are what check them against the real server.
 */
export const renderApp = async (screen, { params = undefined, replies = {}, user = USER, online = true } = {}) => {
  answers = { 'GET /site': { publicUrl: 'https://homes.example', demo: false, mailToOutbox: false }, ...replies }
  calls = []
  setPlatform({ ...appPlatform, http: { adapter } })
  leaveSession()
  queryClient.clear()
  setOnline(online)
  if (user) {
    setUser(user)
  }
  render(<Providers><RootNavigator /></Providers>)
  await act(async () => undefined)
  const inTabs = ['Search', 'Shortlist', 'Messages', 'Alerts', 'Account'].includes(screen)
  await act(async () => inTabs ? navigator.navigate('Tabs', { screen }) : navigator.navigate(screen, params))
  return { calls }
}
