import { Command } from 'commander'
import { PRODUCT_NAME } from '@latchkey/contract/product'
import { databaseCommands } from '@/setup/commands/databaseCommands'
import { demoCommands } from '@/setup/commands/demoCommands'
import { moderatorCommands } from '@/setup/commands/moderatorCommands'
import { placesCommands } from '@/setup/commands/placesCommands'
import { runProgram } from '@/setup/commands/runProgram'
import { startCommand } from '@/setup/commands/startCommand'

const program = new Command('latchkey').description(`Runs and looks after ${PRODUCT_NAME}. Settings come from LATCHKEY_ variables or a .env file.`)
for (const command of [startCommand, ...demoCommands, ...moderatorCommands, ...placesCommands, ...databaseCommands]) {
  program.addCommand(command)
}

await runProgram(() => program.parseAsync())
