import path from 'node:path'
import { config } from 'dotenv'
import { context } from 'esbuild'
import { ROOT, startNode, TOOLS } from './shell'
import { backendBundle, buildStale } from './targets'
import { runTogether } from './together'

config({ quiet: true })
await buildStale()
const bundler = await context({ ...await backendBundle(), logLevel: 'warning' })
await bundler.watch()

console.log('The website and the back office reload at the two addresses that Vite prints, and the server restarts when its code changes.')
await runTogether([
  startNode(['--watch', '--watch-preserve-output', 'backend/dist/bin/latchkey.js', 'start']),
  ...['frontend', 'admin'].map((workspace) => startNode([TOOLS.vite, '--clearScreen', 'false'], { cwd: path.join(ROOT, workspace), stdio: ['pipe', 'inherit', 'inherit'] })),
])
await bundler.dispose()
