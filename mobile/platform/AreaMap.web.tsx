export { AreaMap } from '@latchkey/map/AreaMap'
