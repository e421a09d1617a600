import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { callerAt, signInAt } from './callers'
import { eventually } from './waiting'

/** Every test calls from one address, so these limits are lifted unless a test sets them. */
export const ROOMY_LIMITS = {
  LATCHKEY_REQUESTS_PER_MINUTE_PER_ADDRESS: '100000000',
  LATCHKEY_CODES_PER_HOUR_PER_ADDRESS: '1000000',
  LATCHKEY_ENQUIRIES_PER_HOUR_PER_ADDRESS: '1000000',
}

/** Starts the built command line as a real process, with only the settings given. */
export const launch = (words, env = {}, program = 'latchkey') => {
  const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith('LATCHKEY_'))
  const file = fileURLToPath(new URL(`../../dist/bin/${program}.js`, import.meta.url))
  // Run from this folder, so that a developer's .env is not read.
  const child = spawn(process.execPath, [file, ...words], { cwd: fileURLToPath(new URL('.', import.meta.url)), env: { ...Object.fromEntries(inherited), ...env } })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => output += chunk)
  }
  return { child, output: () => output, exited: once(child, 'close').then(([code]) => code) }
}

/** Runs a command to its end. */
export const runCli = async (words, env) => {
  const { exited, output } = launch(words, env)
  return { code: await exited, output: output() }
}

/** Starts a server as a real process and waits until it is ready. Pass another's `env` to get a second node. */
export const spawnServer = async (given, program = 'latchkey') => {
  const env = { LATCHKEY_DEMO: 'false', ...ROOMY_LIMITS, LATCHKEY_PORT: '0', ...given }
  const { child, output, exited } = launch(['start'], env, program)
  await eventually(() => {
    if (child.exitCode === null && !output().includes('openapi.json')) {
      throw new Error(`The server is not ready:\n${output()}`)
    }
  }, 180_000)
  if (child.exitCode !== null) {
    throw new Error(`The server did not start:\n${output()}`)
  }
  const url = env.LATCHKEY_PORT === '0' ? /Website +(\S+)/.exec(output())[1] : `http://127.0.0.1:${env.LATCHKEY_PORT}`
  const dataDir = /kept in (.+)outbox\./.exec(output())?.[1] ?? env.LATCHKEY_DATA_DIR
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal)
    return exited
  }
  return { url, dataDir, env, child, output, stop, guest: callerAt(url), signIn: (who?) => signInAt({ url, dataDir }, who) }
}
