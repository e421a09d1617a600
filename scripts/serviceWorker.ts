import path from 'node:path'
import { ROOT } from './shell'

const LARGEST_FILE_BYTES = 8 * 1024 * 1024

/** Adds a service worker to a built interface, so that it opens with no connection. It keeps code alone, never a reply of the API. */
export const keepOffline = async (workspace: string): Promise<void> => {
  const { generateSW } = await import('workbox-build')
  const folder = path.join(ROOT, workspace, 'dist')
  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,svg,png}'],
    globIgnores: ['sw.js'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    swDest: path.join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
    // A page always comes from the server while it answers, so an upgrade shows at once.
    directoryIndex: null,
    runtimeCaching: [{
      urlPattern: ({ request, url }) => request.mode === 'navigate' && !/^\/(api|admin|photos)\b/.test(url.pathname),
      handler: 'NetworkOnly',
      options: { precacheFallback: { fallbackURL: 'index.html' } },
    }],
  })
}
