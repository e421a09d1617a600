import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { BackHandler, DeviceEventEmitter, Linking } from 'react-native'
import { createFakeSockets } from '@latchkey/client/messaging/fakeSocket'
import { NotificationsOff } from '@/components/messaging/NotificationsOff'
import { Providers } from '@/components/Providers'
import { navigator } from '@/navigation/linking'
import { card, pageOf, renderApp, USER } from './support/renderApp'

// As in the real app, the socket runs beside the screens.
jest.mock('@/navigation/RootNavigator', () => {
  const { RootNavigator } = jest.requireActual('@/navigation/RootNavigator')
  const { Messaging } = require('@/components/messaging/Messaging')
  return { RootNavigator: () => <><RootNavigator /><Messaging /></> }
})

const ID = 'c'.repeat(24)
const LANDLORD = { id: 'd'.repeat(24), displayName: 'Lena Landlord' }
const { photo, ...facts } = card()
const QUESTION = { id: 'smoke', kind: 'yesno', text: 'Do you smoke?', options: [], required: true }
const HOME = { ...facts, view: 'public', owner: LANDLORD, photos: [photo], questions: [QUESTION] }

const message = (body, minute) => ({ id: body, clientId: body, conversationId: ID, senderId: LANDLORD.id, kind: 'text', body, answers: [], sentAt: `2027-01-01T09:${minute}:00.000Z` })
const HELLO = message('Come and see it', 10)
const CONVERSATION = {
  id: ID,
  listing: { ...HOME, view: 'contact', conversationId: ID, addressFull: '47 Alder Road', postcode: 'LS6 2QT' },
  otherParty: LANDLORD,
  lastMessage: HELLO,
  lastMessageAt: HELLO.sentAt,
  unread: 1,
  status: 'open',
  blockedByMe: false,
}
const REPLIES = {
  [`GET /listings/${HOME.id}`]: HOME,
  'POST /conversations': CONVERSATION,
  'GET /conversations': pageOf({ ...CONVERSATION, listing: card() }),
  [`GET /conversations/${ID}`]: CONVERSATION,
  [`GET /conversations/${ID}/messages`]: pageOf(HELLO),
  [`POST /conversations/${ID}/read`]: '',
  'GET /me/unread': { total: 1 },
  'PUT /me/push-token': '',
}

const start = async (name, options = {}) => {
  const socket = createFakeSockets()
  global.WebSocket = function () {
    return socket.open()
  }
  const { calls } = await renderApp(name, { replies: REPLIES, ...options })
  return { socket, callsTo: (key) => calls.filter((call) => call.key === key), arrive: (data) => act(async () => socket.emit({ type: 'message.new', data })) }
}
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }))

beforeEach(() => {
  jest.clearAllMocks()
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' })
})

test('the enquiry form flags a required question, then opens the conversation with the address', async () => {
  const { callsTo } = await start('Enquiry', { params: { id: HOME.id } })
  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue(USER.displayName)
  press('Send enquiry')
  expect(screen.getByText('The landlord needs an answer to this.')).toBeOnTheScreen()
  press('Move-in date, Choose a date')
  fireEvent(screen.UNSAFE_getByType(require('@react-native-community/datetimepicker').default), 'valueChange', {}, new Date(2099, 3, 1))
  fireEvent.press(screen.getAllByRole('radio', { name: 'No' })[0])
  press('Send enquiry')
  expect(await screen.findByText('47 Alder Road, LS6 2QT')).toBeOnTheScreen()
  expect(callsTo('POST /conversations')).toMatchObject([{ body: { moveIn: '2099-04-01', answers: [{ questionId: 'smoke', value: 'no' }] } }])
})

test('a conversation opens from the inbox, sends by socket, and marks what arrives as read with no notification', async () => {
  const { socket, callsTo, arrive } = await start('Messages')
  fireEvent.press(await screen.findByLabelText('1 unread message'))
  fireEvent.changeText(await screen.findByLabelText('Message'), ' Yes please ')
  press('Send')
  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen()
  expect(socket.sent.at(-1)).toMatchObject({ type: 'message.send', data: { conversationId: ID, body: 'Yes please' } })
  await arrive(message('At eleven', 20))
  await waitFor(() => expect(callsTo(`POST /conversations/${ID}/read`).at(-1).query).toEqual({ upTo: 'At eleven' }))
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()
})

test('the keyboard takes the room of the home, and never of the input', async () => {
  await start('Conversation', { params: { id: ID } })
  await screen.findByText('47 Alder Road, LS6 2QT')
  const event = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 300 } }
  await act(async () => ['keyboardWillShow', 'keyboardDidShow'].forEach((name) => DeviceEventEmitter.emit(name, event)))
  expect(screen.queryByText('47 Alder Road, LS6 2QT')).toBeNull()
  expect(screen.getByLabelText('Message')).toBeOnTheScreen()
})

test('Back closes the conversation\'s menu', async () => {
  await start('Conversation', { params: { id: ID } })
  await screen.findByText('47 Alder Road, LS6 2QT')
  const listen = jest.spyOn(BackHandler, 'addEventListener')
  press('Conversation options')
  expect(screen.getByText('Block user')).toBeOnTheScreen()
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true))
  expect(screen.queryByText('Block user')).toBeNull()
})

test('a message is measured as the server measures it, with an emoji as one character', async () => {
  await start('Conversation', { params: { id: ID } })
  fireEvent.changeText(await screen.findByLabelText('Message'), '🏠'.repeat(2_001))
  expect(screen.getByText(/This is 1 over/)).toBeOnTheScreen()
})

describe('push', () => {
  test('a message elsewhere raises a notification that quotes nothing, and a tap opens it', async () => {
    const { callsTo, arrive } = await start('Messages')
    await waitFor(() => expect(callsTo('PUT /me/push-token')).toMatchObject([{ body: { token: expect.stringMatching(/^local:/) } }]))
    await arrive(message('Meet at 47 Alder Road', 20))
    const [[request]] = Notifications.scheduleNotificationAsync.mock.calls
    expect(JSON.stringify(request)).not.toMatch(/Alder|Lena/)
    await act(async () => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: { request } }))
    expect(navigator.getCurrentRoute()).toMatchObject({ name: 'Conversation', params: { id: ID } })
  })

  test.each([
    ['denied by the system', { granted: false, status: 'denied' }, USER],
    ['turned off in the account', { granted: true, status: 'granted' }, { ...USER, pushMessages: false }],
  ])('%s, it raises nothing and the badge still counts', async (_name, permission, user) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission)
    const { socket, callsTo, arrive } = await start('Messages', { user })
    await screen.findByLabelText(/^(?=.*1).*Messages.*unread/)
    await arrive(message('Hello again', 20))
    await act(async () => socket.emit({ type: 'unread.update', data: { conversationId: ID, unread: 2, total: 2 } }))
    expect(await screen.findByLabelText(/^(?=.*2).*Messages.*unread/)).toBeOnTheScreen()
    expect([Notifications.scheduleNotificationAsync.mock.calls, callsTo('PUT /me/push-token')]).toEqual([[], []])
  })

  test('permission is asked for in a conversation, and not before', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'undetermined' })
    await start('Messages')
    const row = await screen.findByText('Lena Landlord')
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()
    fireEvent.press(row)
    await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1))
  })

  test('"Notifications are off" leads to the settings', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' })
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
    await start('Messages')
    render(<Providers><NotificationsOff /></Providers>)
    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen()
    press('Open settings')
    expect(openSettings).toHaveBeenCalled()
  })
})
