import react from '@vitejs/plugin-react'
import type { Plugin, UserConfig } from 'vite'
import { PRODUCT_NAME } from '../packages/contract/src/product'

const server = `http://127.0.0.1:${process.env.LATCHKEY_PORT ?? 4000}`

const FORMATTER = /i18n-js\/dist\/import\/helpers\/(camelCaseKeys|expandRoundMode|formatNumber|numberTo\w+|parseDate|roundNumber|strftime|timeAgoInWords)\.js$/

/** Only i18n-js's look-ups and plurals are used. Its number and date formatters would bring bignumber.js and much of lodash to every first page. */
const withoutI18nFormatters: Plugin = {
  name: 'without-i18n-formatters',
  apply: 'build',
  enforce: 'pre',
  load: (id) => {
    const name = FORMATTER.exec(id)?.[1]
    return name && `export const ${name} = undefined`
  },
}

/** How the website and the back office are built, and served by `npm run dev`. */
export const viteConfig = (base: string, devPort: number): UserConfig => ({
  base,
  plugins: [react(), withoutI18nFormatters, { name: 'product-name', transformIndexHtml: { order: 'pre', handler: (page) => page.replaceAll('%PRODUCT_NAME%', PRODUCT_NAME) } }],
  resolve: { tsconfigPaths: true },
  build: { license: { fileName: 'licences.txt' } },
  server: {
    host: '127.0.0.1',
    port: devPort,
    proxy: Object.fromEntries(['/api', '/photos', '/ws'].map((path) => [path, { target: server, ws: true, changeOrigin: false }])),
  },
})
