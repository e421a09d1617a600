import { rm } from 'node:fs/promises'

export default async () => {
  if (globalThis.sharedDatabase) {
    await globalThis.sharedDatabase.leave()
    await rm(globalThis.sharedDatabase.folder, { recursive: true, force: true })
  }
}
