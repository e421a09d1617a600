import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { text } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

/** Expo must neither phone home nor need to. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

export const TOOLS = {
  expo: path.join(ROOT, 'node_modules/expo/bin/cli'),
  jest: path.join(ROOT, 'node_modules/jest/bin/jest.js'),
  playwright: path.join(ROOT, 'node_modules/@playwright/test/cli.js'),
  tsc: path.join(ROOT, 'node_modules/typescript/bin/tsc'),
  vite: path.join(ROOT, 'node_modules/vite/bin/vite.js'),
}

/** Jest as the server's tests need it, since the server is ES modules. */
export const JEST_WITH_MODULES = ['--experimental-vm-modules', '--disable-warning=ExperimentalWarning', TOOLS.jest]

/** Starts Node on `words`, with `env` added to this process's own. */
export const startNode = (words: string[], options: SpawnOptions = {}): ChildProcess =>
  spawn(process.execPath, words, { cwd: ROOT, stdio: 'inherit', ...options, env: { ...process.env, ...options.env } })

export const succeeds = async (child: ChildProcess): Promise<boolean> => (await once(child, 'close'))[0] === 0

/** Runs Node quietly, and shows its output only if it fails. */
export const runQuietly = async (words: string[], options: SpawnOptions = {}): Promise<void> => {
  const child = startNode(words, { ...options, stdio: ['ignore', 'pipe', 'pipe'] })
  const [ok, ...output] = await Promise.all([succeeds(child), ...[child.stdout, child.stderr].map((stream) => stream ? text(stream) : '')])
  if (!ok) {
    throw new Error(output.join('\n'))
  }
}
