import { config } from 'dotenv'
import { applySettings, settings } from '@/config/settings'
import { OperatorError } from '@/errors'
import { logger } from '@/logger'

/** Reads the settings, runs a program's work and exits, with the cause in one line if the operator can put it right. */
export const runProgram = async (work: () => Promise<unknown>): Promise<never> => {
  try {
    config({ quiet: true })
    applySettings(process.env)
    logger.level = settings.LOG_LEVEL
    await work()
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error)
    process.exitCode = 1
  }
  // Agenda leaves a timer behind, which would hold the process open.
  process.exit()
}
