import { DESKTOP, PHONE } from './fixtures'
import { signInToApp, signInToSite } from './signIn'

const opener = (viewport, options, signIn, root) => async (device, server, email, path) => {
  const page = await device(viewport, options)
  await signIn(page, server, email)
  await page.goto(root + path)
  return page
}

/** The app and the website, for tests that hold of both. `open` signs in on a device of its own and goes to a path that both have. */
export const INTERFACES = [
  { name: 'app', where: 'in the app', root: '/app', open: opener(PHONE, { hasTouch: true }, signInToApp, '/app') },
  { name: 'site', where: 'on the website', root: '', open: opener(DESKTOP, {}, signInToSite, '') },
]
