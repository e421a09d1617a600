import { randomUUID } from 'node:crypto'
import { runCli } from '../backend/__tests__/support/processes'
import { publishHome } from '../backend/__tests__/support/publishing'
import { DESKTOP, expect, test } from './support/fixtures'
import { inspect } from './support/inspect'
import { completeSignIn, openTab, signInToApp } from './support/signIn'

const ADDRESS = /alder|LS6 ?2QT/i

const openBackOffice = async (page, server) => {
  const email = `moderator-${randomUUID().slice(0, 8)}@example.test`
  expect(await runCli(['moderator', 'add', email], { LATCHKEY_DATA_DIR: server.dataDir })).toMatchObject({ code: 0 })
  await page.goto('/admin/')
  await completeSignIn(page, server, email)
  await expect(page.getByRole('heading', { name: 'Reports', exact: true })).toBeVisible()
}

const giveReason = async (page, button, reason) => {
  await page.getByRole('button', { name: button }).click()
  const dialog = page.getByRole('dialog')
  await dialog.getByLabel('Reason').fill(reason)
  await dialog.getByRole('button').last().click()
  await expect(dialog).toHaveCount(0)
}

const listHome = async (server) => {
  const landlord = await server.signIn({ displayName: '<i>Lee</i>' })
  const title = `<b>Bargain</b> ${randomUUID().slice(0, 8).replace(/\d/g, 'x')}`
  return { landlord, title, home: await publishHome(landlord, { title, description: 'Find us at 47 Alder Road, LS6 2QT.\nPay a holding fee to view.', features: ['Garden'] }) }
}

test('a renter reports a home, a moderator hides it, and the renter sees that action was taken', async ({ app, site, server }) => {
  const { landlord, title, home } = await listHome(server)
  await signInToApp(app, server)
  await app.goto(`/app/homes/${home.id}`)
  await app.getByRole('button', { name: /^Report/ }).click()
  await app.getByRole('radio', { name: 'Scam or fraud' }).click()
  await app.getByLabel('Details (optional)').fill('They want <u>money</u> before a viewing.')
  await app.getByRole('button', { name: 'Submit' }).click()
  await expect(app.getByText('Thanks, our team will review this.')).toBeVisible()

  await openBackOffice(site, server)
  await expect(site.getByRole('link', { name: title })).toBeVisible()
  await inspect(site, 'admin-reports')
  await site.getByRole('link', { name: title }).click()
  await expect(site.getByText('They want <u>money</u> before a viewing.')).toBeVisible()
  await expect(site.getByRole('main')).not.toContainText(ADDRESS)
  await site.getByRole('button', { name: 'Start reviewing' }).click()
  await expect(site.getByRole('gridcell', { name: 'Review started' })).toBeVisible()
  await inspect(site, 'admin-report', { fullPage: true })

  await site.getByRole('button', { name: 'Hide listing' }).click()
  const dialog = site.getByRole('dialog')
  await dialog.getByRole('button', { name: 'Hide listing' }).click()
  await expect(dialog.getByText('Give a reason.')).toBeVisible()
  await inspect(site, 'admin-reason')
  await dialog.getByLabel('Reason').fill('Asks for money before a viewing.')
  await dialog.getByRole('button', { name: 'Hide listing' }).click()
  await expect(site.getByRole('region', { name: 'Report', exact: true })).toContainText('Actioned')
  await expect.poll(async () => (await server.outbox(landlord.email)).map(({ subject }) => subject)).toContain('Your listing has been hidden')

  await app.goto('/app/')
  await openTab(app, 'Account')
  await expect(app.getByText(/^(Actioned|Action taken)$/)).toBeVisible()

  await site.getByRole('link', { name: 'Find' }).click()
  await site.getByRole('textbox').fill(`${server.url}/homes/${home.id}`)
  await site.keyboard.press('Enter')
  await giveReason(site, 'Restore listing', 'The fee was removed.')
  await expect(site.getByRole('region', { name: 'Listing' })).toContainText('Live')
})

test('a reported conversation is read without its address, and its landlord is suspended, found and reinstated', async ({ site, server }) => {
  const { landlord, title, home } = await listHome(server)
  const renter = await server.signIn({ displayName: 'Ray' })
  const { body: { id } } = await renter.post('/conversations', { listingId: home.id, body: 'Can I view it?', answers: [], clientId: 'one' }).expect(200)
  await landlord.post(`/conversations/${id}/messages`, { body: 'Come to 47 Alder Road, LS6 2QT, with £500 in cash.', clientId: 'two' }).expect(200)
  await renter.post('/reports', { targetType: 'conversation', targetId: id, reason: 'scam', details: '' }).expect(200)

  await openBackOffice(site, server)
  await site.getByRole('link', { name: title }).click()
  await expect(site.getByText('Come to [hidden], with £500 in cash.')).toBeVisible()
  await expect(site.getByRole('main')).not.toContainText(ADDRESS)
  await inspect(site, 'admin-conversation', { fullPage: true })
  await giveReason(site, 'Suspend <i>Lee</i>', 'Asks for cash.')
  await landlord.get('/me/listings').expect(403)

  await site.getByRole('link', { name: 'Find' }).click()
  await site.getByRole('textbox').fill('nobody@example.test')
  await site.keyboard.press('Enter')
  await expect(site.getByText('We have no account, report or suspension for that.')).toBeVisible()
  await inspect(site, 'admin-find')
  await site.getByRole('textbox').fill(` ${landlord.email.toUpperCase()}`)
  await site.keyboard.press('Enter')
  await expect(site.getByRole('gridcell', { name: 'Person suspended' })).toBeVisible()
  await inspect(site, 'admin-account', { fullPage: true })
  await giveReason(site, 'Reinstate', 'Explained by email.')
  await landlord.get('/me/listings').expect(200)

  await site.getByRole('link', { name: 'Audit log' }).click()
  await expect(site.getByRole('gridcell', { name: 'Explained by email.' })).toBeVisible()
  await site.getByRole('link', { name: 'Marked' }).click()
  await expect(site.getByText('may be gathering addresses')).toBeVisible()

  await site.evaluate(() => document.documentElement.style.fontSize = '200%')
  await site.getByRole('link', { name: 'Audit log' }).click()
  await expect(site.getByRole('columnheader', { name: 'Concerns' })).toHaveCSS('width', '300px')
  await inspect(site, 'admin-audit-large')
})

test('a long list is paged, and anyone else is turned away', async ({ site, device, server }) => {
  const { landlord } = await listHome(server)
  await Promise.all(Array.from({ length: 22 }, () => publishHome(landlord)))
  await openBackOffice(site, server)
  await site.goto(`/admin/accounts/${landlord.id}`)
  await site.getByRole('button', { name: 'Go to next page' }).click()
  await expect(site.getByText('21 to 23')).toBeVisible()
  await expect(site.getByRole('link', { name: /Bargain/ })).toBeVisible()
  await expect(site.getByRole('button', { name: 'Go to next page' })).toBeDisabled()

  const other = await device(DESKTOP)
  await other.goto('/sign-in')
  await completeSignIn(other, server)
  await other.goto('/admin/audit')
  await expect(other.getByRole('heading', { name: 'This is for moderators' })).toBeVisible()
})
