import { viteConfig } from '../scripts/viteConfig'

export default viteConfig('/', 5173)
