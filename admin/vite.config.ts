import { viteConfig } from '../scripts/viteConfig'

export default viteConfig('/admin/', 5174)
