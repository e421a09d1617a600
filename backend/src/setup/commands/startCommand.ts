import { once } from 'node:events'
import { Command } from 'commander'
import { PRODUCT_NAME } from '@latchkey/contract/product'
import { publicUrl, settings } from '@/config/settings'
import { outboxFolder } from '@/mail/outbox'
import { startServer, type ServerOptions } from '@/server'

const welcome = (notes: string[]): string => [
  `${PRODUCT_NAME} is ready.`,
  `  Website      ${publicUrl()}`,
  `  Phone app    ${publicUrl()}/app`,
  `  Back office  ${publicUrl()}/admin`,
  `  API          ${publicUrl()}/api/openapi.json`,
  ...settings.SMTP_URL ? [] : [`No mail server is set, so sign-in codes are printed here, and mail is kept in ${outboxFolder()}.`],
  ...notes,
].join('\n')

/** Serves until Ctrl-C or SIGTERM. A signal during start-up waits for it, so that nothing is left half started. */
export const serve = async (options?: ServerOptions): Promise<void> => {
  const stopping = new AbortController()
  const stopped = once(stopping.signal, 'abort')
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopping.abort())
  }
  const server = await startServer(options)
  console.log(welcome(server.notes))
  await stopped
  await server.stop()
}

export const startCommand = new Command('start').description('serve the API, the website, the back office and the phone app\'s web build').action(() => serve())
