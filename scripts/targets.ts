import { createHash } from 'node:crypto'
import { readdir, readFile, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { build, type BuildOptions } from 'esbuild'
import { precompress } from './precompress'
import { keepOffline } from './serviceWorker'
import { EXPO_ENV, ROOT, runQuietly, TOOLS } from './shell'

const NOT_SOURCE = /^(node_modules|dist|__tests__|\..*)$|\.tsbuildinfo$/

const filesUnder = async (folder: string): Promise<string[]> => {
  const entries = (await readdir(path.join(ROOT, folder), { withFileTypes: true })).filter(({ name }) => !NOT_SOURCE.test(name))
  return (await Promise.all(entries.map((entry) => entry.isDirectory() ? filesUnder(`${folder}/${entry.name}`) : `${folder}/${entry.name}`))).flat()
}

/** The server as one file with the workspace packages inside it, and each worker as a file beside it. */
export const backendBundle = async (): Promise<BuildOptions> => {
  const workers = (await filesUnder('backend/src')).filter((file) => file.endsWith('.worker.ts'))
  const manifest = JSON.parse(await readFile(path.join(ROOT, 'package.json'), 'utf8'))
  return {
    absWorkingDir: ROOT,
    entryPoints: {
      'latchkey': 'backend/src/index.ts',
      'stand-in': 'backend/src/setup/standIn/index.ts',
      ...Object.fromEntries(workers.map((file) => [path.basename(file, '.ts'), file])),
    },
    outdir: 'backend/dist/bin',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    banner: { js: '#!/usr/bin/env node' },
  }
}

const withVite = (workspace: string): Promise<void> => runQuietly([TOOLS.vite, 'build'], { cwd: path.join(ROOT, workspace) })

/** Exports the phone app for some platforms into a folder. */
export const exportApp = (platforms: string[], folder: string): Promise<void> => runQuietly(
  [TOOLS.expo, 'export', ...platforms.flatMap((platform) => ['--platform', platform]), '--output-dir', folder, ...process.arch === 'x64' ? [] : ['--no-bytecode']],
  { cwd: path.join(ROOT, 'mobile'), env: EXPO_ENV },
)

const TARGETS: Record<string, { label: string, packages: string[], make: () => Promise<unknown> }> = {
  backend: { label: 'the server', packages: ['contract', 'masking'], make: async () => build(await backendBundle()) },
  frontend: { label: 'the website', packages: ['contract', 'client', 'web-ui', 'map', 'masking'], make: () => withVite('frontend').then(() => keepOffline('frontend')).then(() => precompress('frontend')) },
  admin: { label: 'the back office', packages: ['contract', 'client', 'web-ui'], make: () => withVite('admin').then(() => precompress('admin')) },
  mobile: { label: 'the phone app for the web', packages: ['contract', 'client', 'map'], make: () => exportApp(['web'], 'dist').then(() => keepOffline('mobile')).then(() => precompress('mobile')) },
}

const RECIPES = ['package-lock.json', ...['targets', 'viteConfig', 'serviceWorker', 'precompress'].map((name) => `scripts/${name}.ts`)]

const fingerprint = async (folders: string[]): Promise<string> => {
  const hash = createHash('sha256')
  for (const file of [...RECIPES, ...(await Promise.all(folders.map(filesUnder))).flat()].sort()) {
    hash.update(file).update(await readFile(path.join(ROOT, file)))
  }
  return hash.digest('hex')
}

/** Builds those of the named workspaces, or of all, whose sources have changed. */
export const buildStale = async (workspaces: string[] = []): Promise<void> => {
  await Promise.all(Object.entries(TARGETS).filter(([name]) => workspaces.length === 0 || workspaces.includes(name)).map(async ([name, target]) => {
    const stamp = path.join(ROOT, name, 'dist', '.built')
    const wanted = await fingerprint([name, ...target.packages.map((shared) => `packages/${shared}`)])
    if (await readFile(stamp, 'utf8').catch(() => '') !== wanted) {
      console.error(`Building ${target.label}…`)
      await rm(stamp, { force: true })
      await target.make()
      await writeFile(stamp, wanted)
    }
  }))
}
