// The website's gallery under a finger.
import { picture, publishHome, sendPhoto } from '../backend/__tests__/support/publishing'
import { expect, PHONE, test } from './support/fixtures'

const openHome = async (device, server) => {
  const landlord = await server.signIn({ displayName: 'Pat' })
  const photos = await Promise.all(['#5b8fb9', '#b98f5b', '#6b9b6b'].map(async (colour) => (await sendPhoto(landlord, await picture(900, 600, colour).jpeg().toBuffer())).body))
  const page = await device(PHONE, { hasTouch: true, isMobile: true })
  await page.goto(`/homes/${(await publishHome(landlord, { photos })).id}`)
  await page.locator('.slick-initialized').waitFor()
  const browser = await page.context().newCDPSession(page)
  /** Moves fingers through the browser's own input, so that it scrolls and zooms as it would. Each path is a list of `[x, y]`. */
  const touch = async (...paths) => {
    const send = (type, points) => browser.send('Input.dispatchTouchEvent', { type, touchPoints: points.map(([x, y], id) => ({ x, y, id })) })
    await send('touchStart', paths.map(([first]) => first))
    for (let leg = 1; leg < paths[0].length; leg++) {
      for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
        await send('touchMove', paths.map((path) => path[leg].map((to, axis) => path[leg - 1][axis] + (to - path[leg - 1][axis]) * share)))
      }
    }
    await send('touchEnd', [])
  }
  return { page, touch }
}

const LEFT = [[280, 150], [80, 160]]
const RIGHT = LEFT.toReversed()

/** The count, and the photo at rest in its frame, agree. */
const expectPhoto = async (within, number) => {
  await expect(within.getByText(`${number} / 3`)).toBeVisible()
  await expect.poll(async () => Math.abs((await within.getByRole('img', { name: `Photo ${number} of 3` }).boundingBox()).x)).toBeLessThan(1)
}

test('swipes step through the photos and stop at the ends, and a tap enlarges them', async ({ device, server }) => {
  const { page, touch } = await openHome(device, server)
  const gallery = page.getByRole('region', { name: 'Photos' })
  for (const [swipe, number] of [[RIGHT, 1], [LEFT, 2], [LEFT, 3], [LEFT, 3], [LEFT, 3], [RIGHT, 2]]) {
    await touch(swipe)
    await expectPhoto(gallery, number)
  }
  await gallery.getByRole('img', { name: 'Photo 2 of 3' }).tap()
  const viewer = page.getByRole('dialog', { name: 'Photos' })
  await expectPhoto(viewer, 2)
  await touch(RIGHT)
  await expectPhoto(viewer, 1)
  await viewer.getByRole('button', { name: 'Close' }).tap()
  await expectPhoto(gallery, 1)
})

test('a finger can scroll the page from the gallery', async ({ device, server }) => {
  const { page, touch } = await openHome(device, server)
  await touch([[180, 280], [175, 100]])
  await expect.poll(() => page.evaluate(() => scrollY)).toBeGreaterThan(100)
  await expectPhoto(page, 1)
})

test('two fingers zoom into an enlarged photo, and one then moves about it', async ({ device, server }) => {
  const { page, touch } = await openHome(device, server)
  await page.getByRole('button', { name: 'View photos full screen' }).tap()
  const viewer = page.getByRole('dialog', { name: 'Photos' })
  await expectPhoto(viewer, 1)
  await touch([[160, 370], [70, 370]], [[200, 370], [290, 370]])
  await expect.poll(() => page.evaluate(() => visualViewport.scale)).toBeGreaterThan(1.5)
  const before = await page.evaluate(() => visualViewport.offsetLeft)
  await touch(LEFT)
  await expect.poll(() => page.evaluate(() => visualViewport.offsetLeft)).toBeGreaterThan(before + 10)
  await expect(viewer.getByText('1 / 3')).toBeVisible()
})
