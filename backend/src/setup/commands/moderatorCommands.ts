import { Argument, Command, InvalidArgumentError } from 'commander'
import { messages } from '@latchkey/contract/lang/messages'
import { emailSchema } from '@latchkey/contract/schemas/users'
import { moderationWords } from '@/lang/moderation'
import { addModerator, removeModerator } from '@/services/moderation/moderators'
import { withDatabase } from './withDatabase'

const emailArgument = (): Argument => new Argument('<email>', 'the address that they sign in with').argParser((given) => {
  const { data } = emailSchema.safeParse(given)
  if (!data) {
    throw new InvalidArgumentError(messages('badEmail'))
  }
  return data
})

const moderator = new Command('moderator').description('choose who may use the back office')

moderator.command('add').description('make someone a moderator, and their account if they have none').addArgument(emailArgument())
  .action((email: string) => withDatabase(async () => {
    await addModerator(email)
    console.log(moderationWords('moderatorAdded', { email }))
  }))

moderator.command('remove').description('end someone\'s access to the back office at once').addArgument(emailArgument())
  .action((email: string) => withDatabase(async () => {
    await removeModerator(email)
    console.log(moderationWords('moderatorRemoved', { email }))
  }))

export const moderatorCommands: Command[] = [moderator]
