import react from '@vitejs/plugin-react'
import type { UserConfig } from 'vite'
import { PRODUCT_NAME } from '../packages/contract/src/product'

const server = `http://127.0.0.1:${process.env.LATCHKEY_PORT ?? 4000}`

/** How the website and the back office are built, and served by `npm run dev`. */
export const viteConfig = (base: string, devPort: number): UserConfig => ({
  base,
  plugins: [react(), { name: 'product-name', transformIndexHtml: { order: 'pre', handler: (page) => page.replaceAll('%PRODUCT_NAME%', PRODUCT_NAME) } }],
  resolve: { tsconfigPaths: true },
  server: {
    host: '127.0.0.1',
    port: devPort,
    proxy: Object.fromEntries(['/api', '/photos', '/ws'].map((path) => [path, { target: server, ws: true, changeOrigin: false }])),
  },
})
