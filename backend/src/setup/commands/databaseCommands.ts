import { Command } from 'commander'
import { settings } from '@/config/settings'
import { backUp } from '@/setup/backup/backUp'
import { restore } from '@/setup/backup/restore'
import { lockDataFolder } from '@/setup/database/dataFolderLock'
import { shardCollections } from '@/setup/database/sharding'
import { createProgress } from './progress'
import { withDatabase } from './withDatabase'

const backupCommand = new Command('backup')
  .description('write every record and photo, as of one moment, to a new file')
  .argument('<file>', 'where to write the backup')
  .action((file: string) => withDatabase(async () => {
    const progress = createProgress()
    const records = await backUp(file, (done) => progress(`Backing up: ${done} records`))
    console.log(`Backed up ${records} records to ${file}.`)
  }))

const restoreCommand = new Command('restore')
  .description('load a backup into an empty database, with the server stopped')
  .argument('<file>', 'a file that "backup" wrote')
  .option('--overwrite', 'replace the data that is there', false)
  .action(async (file: string, { overwrite }: { overwrite: boolean }) => {
    const unlock = settings.DB_URI ? undefined : await lockDataFolder()
    const progress = createProgress()
    // The database is left unprepared, or it would never look empty.
    await withDatabase(async () => {
      const { records, closedAgain } = await restore(file, overwrite, (done, total) => progress(done === 0 ? `Checking: ${total} records` : `Restoring: ${done} of ${total} records`))
      console.log(`Restored ${records} records from ${file}. Accounts closed again: ${closedAgain}.`)
    }, async () => undefined).finally(unlock)
  })

const shardCommand = new Command('shard')
  .description('spread the large collections over a sharded cluster')
  .action(() => withDatabase(async () => {
    await shardCollections()
    console.log('The large collections are sharded.')
  }))

export const databaseCommands: Command[] = [backupCommand, restoreCommand, shardCommand]
