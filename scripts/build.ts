import { buildStale } from './targets'

await buildStale(process.argv.slice(2))
