import { viteConfig } from '../scripts/viteConfig.ts'

export default viteConfig('/', 5173)
