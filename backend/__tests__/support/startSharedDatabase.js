import { mkdtemp } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { tsImport } from 'tsx/esm/api'

/** One real mongod serves the whole run, and each test file makes a database of its own in it. */
export default async () => {
  if (process.env.TEST_DB_URI) {
    return
  }
  const { joinPrivateDatabase } = await tsImport('../../src/setup/database/privateDatabase.ts', { parentURL: import.meta.url, tsconfig: 'tsconfig.json' })
  const folder = await mkdtemp(path.join(tmpdir(), 'latchkey-db-'))
  const { uri, leave } = await joinPrivateDatabase(folder)
  process.env.TEST_DB_URI = uri
  globalThis.sharedDatabase = { folder, leave }
}
