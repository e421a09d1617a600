import winston from 'winston'

/** JSON lines. Log ids and route names only: never an email, address, postcode, code, token or query string. */
export const logger = winston.createLogger({
  format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
  transports: [new winston.transports.Console()],
})

/** What can safely be logged of an error. Its message is left out, since drivers quote the values that they choked on. */
export const describeError = (error: unknown): Record<string, unknown> => {
  if (!(error instanceof Error)) {
    return { error: typeof error }
  }
  const frames = error.stack?.split('\n').filter((row) => /^\s+at /.test(row)).slice(0, 8).map((row) => row.trim())
  const ownBug = error instanceof TypeError || error instanceof ReferenceError
  return { error: error.name, code: 'code' in error ? error.code : undefined, cause: ownBug ? error.message : undefined, frames }
}
