import { cp, mkdir, readdir, rm, symlink } from 'node:fs/promises'
import path from 'node:path'
import { cachePath, shippedPath } from '@/config/paths'
import { launch, runCli, spawnServer } from '../support/processes'
import { publishHome } from '../support/publishing'
import { freshInstall } from '../support/server'
import { eventually } from '../support/waiting'
import { CODE_POINT, codePointRow, ONSPD, OPEN_NAMES, scratchFolder, writeFiles } from './officialFiles'

const SLOW = 240_000

let scratch, install, env
const running = []

beforeAll(async () => {
  scratch = await scratchFolder()
  install = await freshInstall()
  env = { ...install.env, XDG_CACHE_HOME: path.join(scratch, 'cache') }
})

afterAll(async () => {
  await Promise.all(running.map((server) => server.stop()))
  await install.remove()
  await rm(scratch, { recursive: true })
})

const serve = async (program?) => {
  running.push(await spawnServer(env, program))
  return running.at(-1)
}

const suggestions = async (server, q) => (await server.guest.get('/places').query({ q }).expect(200)).body.items
const first = async (server, q) => (await suggestions(server, q))[0]
const placeWithId = async (server, placeId) => (await server.guest.get('/listings').query({ placeId, limit: 0 }).expect(200)).body.place

/** A copy of the built product whose node_modules has everything but the package. Gives its command line's name, as the support files take it. */
const copyWithoutPackage = async () => {
  const root = path.join(scratch, 'product')
  for (const folder of ['backend/dist', 'backend/assets', 'package.json']) {
    await cp(shippedPath(folder), path.join(root, folder), { recursive: true })
  }
  await mkdir(path.join(root, 'node_modules'))
  for (const name of (await readdir(shippedPath('node_modules'))).filter((each) => each !== '@mailwoman')) {
    await symlink(shippedPath('node_modules', name), path.join(root, 'node_modules', name), 'junction')
  }
  return path.relative(shippedPath('backend/dist/bin'), path.join(root, 'backend/dist/bin/latchkey'))
}

describe('official data, step by step', () => {
  let server, bare, program, before

  test('a wrong file among good ones is named, and nothing changes', async () => {
    const folder = await writeFiles(scratch, { 'good.csv': OPEN_NAMES, 'short.csv': CODE_POINT.slice(0, -30) })
    expect(await runCli(['places', 'import', folder], env)).toEqual({ code: 1, output: expect.stringMatching(/short\.csv is cut off/) })
    expect((await runCli(['places', 'list'], env)).output).not.toMatch(/imported/)
  }, SLOW)

  test('a running server picks up an import, which overrides what it mentions and loses nothing else', async () => {
    await cp(cachePath('places'), path.join(env.XDG_CACHE_HOME, 'latchkey/places'), { recursive: true }).catch(() => undefined)
    server = await serve()
    before = Object.fromEntries(await Promise.all(['Leeds', 'Headingley', 'Jesmond', 'M1 1AE', 'LS6 1AN'].map(async (q) => [q, await first(server, q)])))

    const folder = await writeFiles(scratch, { 'a.csv': CODE_POINT, 'b.csv': ONSPD, 'c.csv': OPEN_NAMES })
    expect(await runCli(['places', 'import', folder], env)).toEqual({ code: 0, output: expect.stringContaining('code-point: 4 postcodes') })
    await eventually(async () => expect(await first(server, 'Zennor Fold')).toMatchObject({ label: 'Zennor Fold, Leeds', kind: 'area' }), SLOW)

    expect(await first(server, 'LS6 1AN')).toMatchObject({ id: before['LS6 1AN'].id, lat: expect.closeTo(53.815, 3) })
    expect(await first(server, 'Headingley')).toMatchObject({ id: before.Headingley.id, bounds: { south: 53.81, north: 53.83, west: -1.6, east: -1.57 } })
    expect((await suggestions(server, 'Leeds')).filter(({ label }) => ['Leeds', 'Leeds station'].includes(label))).toMatchObject([{ id: before.Leeds.id }, { kind: 'station' }])
    expect(await first(server, 'pentre dwr zed')).toMatchObject({ label: 'Zedwater, Powys' })
    expect(await first(server, 'M1 1AE')).toEqual(before['M1 1AE'])
    expect(await first(server, 'Jesmond')).toEqual(before.Jesmond)
    // The retired postcode is found, but not offered.
    expect(await first(server, 'LS6 8ZZ')).toMatchObject({ kind: 'postcode' })
    expect(await first(server, 'LS6 8')).toMatchObject({ label: 'LS6', kind: 'district' })
    await server.stop()
  }, SLOW)

  test('with the package removed the product runs on what was imported, and keeps none of the package\'s data', async () => {
    program = await copyWithoutPackage()
    bare = await serve(program)
    expect(await first(bare, 'LS6 1AN')).toMatchObject({ kind: 'postcode' })
    expect(await first(bare, 'Manchestr')).toMatchObject({ label: 'Manchester' })
    expect(await placeWithId(bare, before.Headingley.id)).toMatchObject({ id: before.Headingley.id, label: 'Headingley, Leeds' })
    expect(await placeWithId(bare, before.Leeds.id)).toMatchObject({ label: 'Leeds' })
    expect(await publishHome(await bare.signIn({ displayName: 'Sam' }), { postcode: 'LS6 9ZY' })).toMatchObject({ approxArea: expect.stringContaining('Leeds') })

    expect(await suggestions(bare, 'M1 1AE')).toEqual([])
    expect(await suggestions(bare, 'Spital Tongues')).toMatchObject([{ label: 'Spital Tongues, Newcastle upon Tyne' }])
    expect(await suggestions(bare, 'Buslingthorpe Leeds')).toMatchObject([{ label: 'Leeds' }])
    expect(await readdir(path.join(env.XDG_CACHE_HOME, 'latchkey/places'))).toEqual([expect.not.stringContaining('mailwoman')])
  }, SLOW)

  test('part of a source adds to it, unless it is to replace it', async () => {
    const folder = await writeFiles(scratch, { 'more.csv': codePointRow('LS6 9ZW', 428_100, 436_000) })
    const importing = async (...flags) => {
      const { exited, output } = launch(['places', 'import', ...flags, folder], env, program)
      await exited
      return output()
    }
    expect(await importing()).toContain('code-point: 5 postcodes')
    await eventually(async () => expect(await first(bare, 'LS6 9ZW')).toMatchObject({ kind: 'postcode' }), SLOW)
    expect(await importing('--replace')).toContain('code-point: 1 postcode,')
  }, SLOW)

  test('a removed source leaves nothing', async () => {
    expect((await runCli(['places', 'remove', 'open-names'], env)).code).toBe(0)
    await eventually(async () => expect(await suggestions(bare, 'Zennor Fold')).toEqual([]), SLOW)
    expect(await runCli(['places', 'remove', 'open-names'], env)).toEqual({ code: 1, output: 'Nothing has been imported from open-names.\n' })
  }, SLOW)
})
