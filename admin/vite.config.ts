import { viteConfig } from '../scripts/viteConfig.ts'

export default viteConfig('/admin/', 5174)
