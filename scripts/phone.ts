import { networkInterfaces } from 'node:os'
import path from 'node:path'
import { config } from 'dotenv'
import { EXPO_ENV, ROOT, startNode, TOOLS } from './shell'
import { buildStale } from './targets'
import { runTogether } from './together'

config({ quiet: true })
const address = Object.values(networkInterfaces()).flat().find((link) => link?.family === 'IPv4' && !link.internal)?.address
const url = process.env.LATCHKEY_LOCAL_URL ?? (address && `http://${address}:${process.env.LATCHKEY_PORT ?? 4000}`)
if (!url) {
  console.error('This machine is on no network that a phone could reach. Join one, or set LATCHKEY_LOCAL_URL.')
  process.exit(1)
}

await buildStale()
await runTogether([
  startNode(['backend/dist/bin/latchkey.js', 'start'], { stdio: ['ignore', 'inherit', 'inherit'], env: { LATCHKEY_HOST: '0.0.0.0', LATCHKEY_LOCAL_URL: url } }),
  startNode([TOOLS.expo, 'start', ...process.argv.slice(2)], {
    cwd: path.join(ROOT, 'mobile'),
    env: { ...EXPO_ENV, EXPO_PUBLIC_LATCHKEY_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: new URL(url).hostname },
  }),
])
