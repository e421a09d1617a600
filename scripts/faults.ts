import { ensureDebianPackage } from './debian'
import { JEST_WITH_MODULES, startNode, succeeds } from './shell'
import { buildStale } from './targets'

ensureDebianPackage('nginx', ['nginx-light'])
await buildStale()
process.exitCode = await succeeds(startNode([...JEST_WITH_MODULES, '--config', 'faults/jest.config.js', ...process.argv.slice(2)])) ? 0 : 1
