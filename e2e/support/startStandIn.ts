import { spawnServer } from '../../backend/__tests__/support/processes'

/** One stand-in serves the whole run: the real routes, on a throw-away database with the demo homes. */
export default async () => {
  const server = await spawnServer({ LATCHKEY_DEMO: 'true' }, 'stand-in')
  process.env.STAND_IN_URL = server.url
  process.env.STAND_IN_DATA_DIR = server.dataDir
  return async () => {
    await server.stop()
    const errors = server.output().split('\n').filter((line) => line.includes('"level":"error"'))
    if (errors.length > 0) {
      throw new Error(`The server logged errors:\n${errors.join('\n')}`)
    }
  }
}
