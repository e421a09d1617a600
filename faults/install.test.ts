import { execFile } from 'node:child_process'
import { mkdir, readdir } from 'node:fs/promises'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import getPort from 'get-port'
import supertest from 'supertest'
import { eventually } from '../backend/__tests__/support/waiting'
import { ROOT } from '../scripts/shell'
import { useWorkshop } from './support/programs'

const workshop = useWorkshop()
const npm = (cwd, ...words) => promisify(execFile)('npm', words, { cwd, maxBuffer: Infinity })

const packed = async () => {
  await npm(ROOT, 'pack', '--pack-destination', workshop.folder)
  return path.join(workshop.folder, (await readdir(workshop.folder)).find((name) => name.endsWith('.tgz')))
}

test.each([
  ['the packed file', packed],
  ['a git URL', () => `git+${pathToFileURL(ROOT)}`],
])('installed from %s in an empty folder, it serves the API and all three interfaces', async (name, source) => {
  const cwd = path.join(workshop.folder, name)
  await mkdir(cwd)
  await npm(cwd, 'install', '--prefix', '.', await source())
  const port = await getPort()
  const server = workshop.start(path.join(cwd, 'node_modules/.bin/latchkey'), ['start'], { cwd, killSignal: 'SIGTERM', env: { ...process.env, LATCHKEY_PORT: String(port) } })
  const get = (address) => supertest(`http://127.0.0.1:${port}`).get(address).expect(200)
  await eventually(() => get('/api/health'), 120_000)

  const { items } = (await get('/api/listings?q=Leeds&radius=10')).body
  await get(items[0].photo.url)
  for (const page of ['/', '/admin/', '/app/']) {
    const [, script] = /<script[^>]* src="([^"]+)"/.exec((await get(page)).text)
    expect(script.startsWith(page)).toBe(true)
    expect((await get(script)).type).toBe('text/javascript')
  }
  await server.kill('SIGTERM')
  expect(server.child.exitCode).toBe(0)
}, 900_000)
