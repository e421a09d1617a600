import { randomUUID } from 'node:crypto'
import { newEmail } from '../backend/__tests__/support/callers'
import { homeFields, picture, publishHome } from '../backend/__tests__/support/publishing'
import { DESKTOP, expect, PHONE, test } from './support/fixtures'
import { inspect } from './support/inspect'
import { reloadOffline, untilKeptOffline } from './support/offline'
import { signInToApp, signInToSite } from './support/signIn'

const QUESTIONS = [
  { text: 'What do you do for a living?', kind: 'text', options: [], required: true },
  { text: 'Does anyone in your household smoke?', kind: 'yesno', options: [], required: false },
  { text: 'Do you have a guarantor?', kind: 'choice', options: ['I do', 'I do not'], required: true },
  { text: 'How long would you like to stay?', kind: 'choice', options: ['Six months', 'A year', 'Two years or more'], required: false },
]
const LANDLORD = 'Margaret Featherstonehaugh-Cholmondeley Lettings'

const INTERFACES = [
  { name: 'app', where: 'in the app', root: '/app', viewport: PHONE, signIn: signInToApp, row: 'button' },
  { name: 'site', where: 'on the website', root: '', viewport: DESKTOP, signIn: signInToSite, row: 'link' },
]

const button = (page, name) => page.getByRole('button', { name, exact: true })
const input = (page) => page.getByRole('textbox', { name: 'Message', exact: true })
const bubble = (page, text) => page.getByRole('article').filter({ hasText: text })
const write = async (page, text) => {
  await input(page).fill(text)
  await button(page, 'Send').click()
}
const choose = async (page, item) => {
  await button(page, 'Conversation options').click()
  await page.getByRole('menuitem', { name: item }).click()
}

/** A landlord's home, and the landlord's side of its first conversation over HTTP. */
const homeToLet = async (server, fields = {}) => {
  const landlord = await server.signIn({ displayName: LANDLORD })
  const home = await publishHome(landlord, fields)
  const messages = async () => `/conversations/${(await landlord.get('/conversations')).body.items[0].id}/messages`
  return {
    landlord,
    home,
    reply: async (body) => landlord.post(await messages(), { body, clientId: randomUUID() }).expect(200),
    received: async () => (await landlord.get(`${await messages()}?limit=100`)).body.items.map(({ body }) => body).reverse().slice(1),
  }
}

for (const { name, where, root, viewport, signIn, row } of INTERFACES) {
  const atEnquiry = async ({ device, server }, { fields = {}, options = {}, socket = true } = {}) => {
    const page = await device(viewport, options)
    if (!socket) {
      await page.routeWebSocket('**/ws', (line) => line.close())
    }
    const [letting] = await Promise.all([homeToLet(server, fields), signIn(page, server)])
    await page.goto(`${root}/homes/${letting.home.id}/enquire`)
    await page.getByRole('textbox', { name: 'Your name' }).fill('Sam Patel')
    return { page, ...letting }
  }
  const inConversation = async (fixtures, given?) => {
    const scene = await atEnquiry(fixtures, given)
    await button(scene.page, 'Send enquiry').click()
    await expect(bubble(scene.page, 'Is it still available')).toContainText('Sent')
    return scene
  }

  test(`Acceptance check 6: a required question left blank stops the enquiry and is flagged, ${where}`, async ({ device, server }) => {
    const { page, landlord, reply } = await atEnquiry({ device, server }, { fields: { questions: QUESTIONS } })
    const job = page.getByRole('textbox', { name: 'What do you do for a living? (required)' })
    // A second press takes back an optional answer, and leaves a required one alone.
    await page.getByRole('radio', { name: 'I do not' }).dblclick()
    await page.getByRole('radio', { name: 'Yes' }).first().dblclick()
    await page.getByRole('radio', { name: 'A year' }).press('Space')
    await page.getByLabel('Move-in date').fill('2099-04-01')
    await page.getByRole('textbox', { name: 'People moving in' }).fill('2')
    await page.getByRole('radio', { name: 'No', exact: true }).last().click()
    await button(page, 'Send enquiry').click()
    await expect(job).toHaveAttribute('aria-invalid', 'true')
    await expect(page.getByText('The landlord needs an answer to this.')).toBeInViewport()
    expect((await landlord.get('/conversations')).body.items).toEqual([])
    await inspect(page, `${name}-enquiry`)

    await job.fill('Nurse')
    await page.reload()
    await expect(job).toHaveValue('Nurse')
    await button(page, 'Send enquiry').click()
    await expect(page.getByText('47 Alder Road, Leeds, LS6 2QT')).toBeVisible()
    await expect(bubble(page, 'Is it still available')).toContainText(/1 Apr 2099.*2 people.*NurseDo you have a guarantor\?I do not.*A year/)
    await reply('Yes, it is. Would Saturday at 11 suit you?')
    await expect(bubble(page, 'Would Saturday')).toBeInViewport()
    await expect.poll(async () => (await landlord.get('/conversations')).body.items[0].otherParty.displayName).toBe('Sam Patel')
    await inspect(page, `${name}-conversation`)
  })

  test(`Acceptance check 9: a blocked landlord's replies do not appear, and the input offers Unblock, ${where}`, async ({ device, server }) => {
    const { page, reply } = await inConversation({ device, server }, { options: { colorScheme: 'dark' } })
    await button(page, 'Conversation options').press('Enter')
    await expect(page.getByRole('menuitem', { name: 'Report conversation' })).toBeFocused()
    await page.keyboard.press('Escape')
    await expect(page.getByRole('menu')).toHaveCount(0)
    await choose(page, 'Report conversation')
    await page.getByRole('radio', { name: 'Offensive' }).click()
    await button(page, 'Submit').click()
    await expect(page.getByText('Thanks, our team will review this.')).toBeVisible()
    await button(page, 'Done').click()

    await choose(page, 'Block user')
    await button(page, 'Block').click()
    await expect(page.getByText('You blocked this user')).toBeVisible()
    await expect(input(page)).toHaveCount(0)
    await reply('Sent while blocked')
    await inspect(page, `${name}-blocked`)
    await button(page, 'Unblock').click()
    await expect(input(page)).toBeVisible()
    await reply('Sent after unblocking')
    await expect(bubble(page, 'Sent after unblocking')).toBeVisible()
    await expect(page.getByText('Sent while blocked')).toHaveCount(0)
  })

  test(`Acceptance check 11: a message written offline shows as sending, outlives a reload and is delivered once, ${where}`, async ({ device, server }) => {
    const { page, reply, received } = await inConversation({ device, server }, { options: { serviceWorkers: 'allow' } })
    await untilKeptOffline(page)
    await page.context().setOffline(true)
    await expect(page.getByText(/^Offline\./).last()).toBeVisible()
    await write(page, 'Written in a tunnel')
    await write(page, 'And another')
    await input(page).fill('Half a thou')
    await reloadOffline(page)
    await expect(bubble(page, 'Written in a tunnel')).toContainText('Sending')
    await expect(input(page)).toHaveValue('Half a thou')
    await expect(page.getByText('47 Alder Road, Leeds, LS6 2QT')).toBeVisible()
    await reply('While you were away')
    expect(await received()).toEqual(['While you were away'])

    await page.context().setOffline(false)
    await expect(bubble(page, 'And another')).toContainText('Sent')
    await expect(bubble(page, 'While you were away')).toBeVisible()
    await expect(bubble(page, 'Written in a tunnel')).toHaveCount(1)
    expect(await received()).toEqual(['While you were away', 'Written in a tunnel', 'And another'])
  })

  test(`two tabs that write offline lose neither message, and sign out together, ${where}`, async ({ device, server }) => {
    const { page, received } = await inConversation({ device, server })
    const other = await page.context().newPage()
    await other.goto(page.url())
    await expect(bubble(other, 'Is it still available')).toBeVisible()
    await page.context().setOffline(true)
    await write(other, 'From the second tab')
    await expect(bubble(page, 'From the second tab')).toContainText('Sending')
    await other.close()
    await write(page, 'From the first tab')
    await page.context().setOffline(false)
    await expect.poll(received).toEqual(['From the second tab', 'From the first tab'])
    await expect(bubble(page, 'From the first tab')).toContainText('Sent')

    const account = await page.context().newPage()
    await account.goto(`${root}/account`)
    await button(account, 'Sign out').first().click()
    await expect(page.getByText('Alder Road')).toHaveCount(0)
  })

  test(`where no socket gets through, a reply still arrives by itself, ${where}`, async ({ device, server }) => {
    const { page, reply } = await inConversation({ device, server }, { socket: false })
    await page.clock.install()
    await page.reload()
    await expect(bubble(page, 'Is it still available')).toBeVisible()
    for (const text of ['Come on Saturday', 'At eleven']) {
      await reply(text)
      await page.clock.fastForward(10_000)
      await expect(bubble(page, text)).toBeVisible({ timeout: 25_000 })
    }
  })

  test(`the inbox counts what is unread, a long thread pages back, and a closed account ends it, ${where}`, async ({ device, server }) => {
    const { page, landlord, reply } = await inConversation({ device, server })
    await page.goto(`${root}/messages`)
    const item = page.getByRole(row, { name: new RegExp(`^${LANDLORD}`) })
    await expect(item).toBeVisible()
    for (let number = 1; number <= 45; number++) {
      await reply(`Reply ${number}.`)
    }
    await expect(item).toHaveAccessibleName(/Reply 45.*45 unread messages/)
    const tab = page.getByLabel(/Messages.*unread/)
    await expect(tab).toHaveAccessibleName(/45/)
    await inspect(page, `${name}-inbox-unread`)

    await item.click()
    await expect(bubble(page, 'Reply 45.')).toBeInViewport()
    await expect(tab).toHaveCount(0)
    await bubble(page, 'Reply 45.').hover()
    await expect(async () => {
      await page.mouse.wheel(0, -1500)
      await expect(bubble(page, 'Is it still available')).toBeInViewport({ timeout: 500 })
    }).toPass()
    await write(page, 'That is a lot of replies')
    await expect(bubble(page, 'That is a lot')).toContainText('Sent')
    await expect(bubble(page, 'That is a lot')).toBeInViewport()
    await expect(input(page)).toBeFocused()

    await landlord.delete('/account').expect(204)
    await page.reload()
    await expect(page.getByRole('heading', { name: 'Former user' })).toBeVisible()
    await expect(page.getByText('no more messages can be sent')).toBeVisible()
    await expect(page.getByText('Alder Road')).toHaveCount(0)
    await inspect(page, `${name}-ended`)
    await page.goto(`${root}/messages`)
    await expect(page.getByRole(row, { name: /^Former user.*No longer available/ })).toBeVisible()
    await inspect(page, `${name}-inbox`)
  })

  test(`slow, 429 and 403 answers are each explained and lose nothing, even with no socket, ${where}`, async ({ device, server }) => {
    const { page, received } = await atEnquiry({ device, server }, { socket: false })
    const message = page.getByRole('textbox', { name: /^Your message/ })
    await message.fill('My own words')
    for (const [status, words] of [[429, 'Try again in 30 seconds'], [403, 'You are not allowed']]) {
      await server.faults([{ route: 'POST /conversations', status }])
      await button(page, 'Send enquiry').click()
      await expect(page.getByRole('alert')).toContainText(words)
      await expect(message).toHaveValue('My own words')
    }
    await server.faults([{ route: 'GET /conversations', delayMs: 60_000 }])
    await button(page, 'Send enquiry').click()
    await expect(page.getByRole('status', { name: 'Loading' }).first()).toBeVisible()

    await server.faults([{ route: 'GET /conversations', status: 429 }])
    await page.goto(`${root}/messages`)
    await expect(page.getByRole('alert')).toContainText('Try again in 30 seconds')
    await server.faults([{ route: 'GET /conversations/', status: 403 }])
    await button(page, 'Try again').click()
    await page.getByRole(row, { name: new RegExp(`^${LANDLORD}`) }).click()
    await expect(page.getByRole('alert')).toContainText('You are not allowed')

    await server.faults([{ route: 'POST /conversations', status: 429 }])
    await button(page, 'Try again').click()
    await write(page, 'First')
    await expect(bubble(page, 'First')).toContainText('Not sent. That was too many requests.')
    await write(page, 'Another')
    await expect(bubble(page, 'Another')).toContainText('Not sent.')
    await inspect(page, `${name}-failed`)
    await server.faults([])
    await bubble(page, 'Another').getByRole('button', { name: 'Retry' }).click()
    await expect(bubble(page, 'Another')).toContainText('· Sent')
    expect(await received()).toEqual(['First', 'Another'])
  })
}

test('a landlord reads the answers, replies by keyboard and narrows the inbox to one home', async ({ site, server }) => {
  const email = newEmail()
  const renter = await server.signIn({ displayName: 'Sam Patel' })
  await signInToSite(site, server, email)
  const list = async (fields) => {
    const headers = { Origin: server.url }
    const photo = await site.request.post('/api/photos', { headers, multipart: { photo: { name: 'room.jpg', mimeType: 'image/jpeg', buffer: await picture().jpeg().toBuffer() } } })
    return (await site.request.post('/api/listings', { headers, data: homeFields({ photos: [await photo.json()], ...fields }) })).json()
  }
  const [terrace, flat] = [await list({ questions: QUESTIONS }), await list({ title: 'Top-floor flat' })]
  await site.goto('/messages')
  await expect(site.getByText('Your enquiries will appear here.')).toBeVisible()
  await renter.post('/conversations', { listingId: flat.id, body: 'About the flat', clientId: 'a' }).expect(200)
  const answers = [{ questionId: terrace.questions[0].id, value: '<b>Nurse</b>' }, { questionId: terrace.questions[1].id, value: 'no' }, { questionId: terrace.questions[2].id, value: 'I do' }]
  const { id } = (await renter.post('/conversations', { listingId: terrace.id, body: 'About the terrace', clientId: 'b', answers, pets: true }).expect(200)).body

  await site.getByRole('link', { name: /About the terrace/ }).click()
  await expect(site.getByRole('definition')).toHaveText(['Yes', '<b>Nurse</b>', 'No', 'I do'])
  await input(site).fill('Come on Saturday')
  await site.keyboard.press('Enter')
  await expect.poll(async () => (await renter.get(`/conversations/${id}`)).body.lastMessage.body).toBe('Come on Saturday')
  await inspect(site, 'site-landlord-conversation')
  await renter.post(`/conversations/${id}/messages`, { body: 'W'.repeat(120), clientId: 'c' }).expect(200)
  await expect(bubble(site, 'WWW')).toBeVisible()
  await site.evaluate(() => document.documentElement.style.fontSize = '200%')
  await inspect(site, 'site-conversation-large-text')
  await choose(site, 'Show only this home')
  await expect(site.getByText('Showing only: Bright two-bed terrace')).toBeVisible()
  await expect(site.getByRole('link', { name: /^Sam Patel/ })).toHaveCount(1)
})

test('signing out asks before it wipes unsent messages and drafts, so the next person never sends them', async ({ app, server }) => {
  await app.routeWebSocket('**/ws', (line) => line.close())
  const [{ home, received }] = await Promise.all([homeToLet(server), signInToApp(app, server)])
  await app.goto(`/app/homes/${home.id}/enquire`)
  await app.getByRole('textbox', { name: 'Your name' }).fill('Sam Patel')
  await button(app, 'Send enquiry').click()
  await expect(input(app)).toBeVisible()
  await server.faults([{ route: 'POST /conversations', status: 503 }])
  await write(app, 'Never sent')
  await input(app).fill('Never finished')
  await app.goto('/app/account')
  const stored = () => app.evaluate(() => JSON.stringify(localStorage))
  await button(app, 'Sign out').first().click()
  await expect(app.getByText('only on this device: 1 unsent message, 1 half-written message.')).toBeVisible()
  await inspect(app, 'app-sign-out-unsent')
  await button(app, 'Cancel').click()
  expect(await stored()).toMatch(/Never sent/)
  await button(app, 'Sign out').first().click()
  await button(app, 'Sign out anyway').click()
  await expect.poll(stored).not.toMatch(/Never|Alder/)
  expect(await received()).toEqual([])
})
