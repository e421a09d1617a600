import { openDatabase } from '@/setup/database/openDatabase'

/** Runs a command's work on the database, whether or not a server is using it too. */
export const withDatabase = async (work: () => Promise<void>, prepare?: () => Promise<void>): Promise<void> => {
  const close = await openDatabase(prepare)
  const interrupt = (): void => void close().then(() => process.exit(130))
  process.once('SIGINT', interrupt).once('SIGTERM', interrupt)
  await work().finally(close)
}
