import server from '../jest.config.js'

const QUICK_FAULTS = ['operations/starting', 'operations/backup', 'skeleton/mail', 'messaging/socket', 'closing/crashes']

export default {
  ...server.projects.find((project) => project.displayName === 'backend'),
  displayName: 'faults',
  rootDir: '..',
  testMatch: ['<rootDir>/faults/*.test.ts', ...QUICK_FAULTS.map((name) => `<rootDir>/backend/__tests__/${name}.test.ts`)],
  testTimeout: 300_000,
  maxWorkers: 1,
  verbose: true,
  forceExit: true,
}
