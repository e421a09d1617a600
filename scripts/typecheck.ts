import { startNode, succeeds, TOOLS } from './shell'

// The packages are checked as part of the workspaces that use them, and the tests are not checked.
const named = process.argv.slice(2)
for (const project of named.length > 0 ? named : ['backend', 'frontend', 'admin', 'mobile', 'scripts']) {
  if (!await succeeds(startNode([TOOLS.tsc, '--project', project]))) {
    process.exitCode = 1
  }
}
