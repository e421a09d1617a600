import Box from '@mui/material/Box'
import type { ReactElement } from 'react'
import { COLOURS } from '@latchkey/web-ui/theme'

const HEIGHT = 190
const WIDEST_SCREEN = 5_120
const STOREY = 30
const BAY = 24

/** A street that repeats: each house's windows across, its storeys, and whether its gable faces the road. */
const STREET = [[3, 4, false], [2, 3, true], [2, 3, true], [4, 5, false], [3, 3, false], [2, 4, true], [3, 2, false], [3, 4, true], [2, 3, false], [4, 4, false], [2, 2, true]] as const

const paths = { walls: ['', ''], dark: '', lit: '' }
let width = 0
STREET.forEach(([bays, storeys, gabled], house) => {
  const [across, eaves] = [bays * BAY + 16, HEIGHT - storeys * STOREY - 10]
  const roof = gabled ? `l${across / 2} -26l${across / 2} 26` : `l8 -16h8v-12h12v12h${across - 36}l8 16`
  paths.walls[house % 2] += `M${width} ${HEIGHT}V${eaves}${roof}V${HEIGHT}z`
  for (let pane = 0; pane < bays * storeys; pane++) {
    paths[(pane * 3 + house * 5) % 7 === 0 ? 'lit' : 'dark'] += `M${width + 14 + pane % bays * BAY} ${eaves + 12 + Math.floor(pane / bays) * STOREY}h12v17h-12z`
  }
  width += across
})

/** A terrace at dusk, along the foot of the hero. It is drawn, so the first page waits for no picture. */
export const Terrace = (): ReactElement => (
  <Box component="svg" aria-hidden viewBox={`0 0 ${WIDEST_SCREEN} ${HEIGHT}`} preserveAspectRatio="xMidYMax slice" sx={{ display: 'block', width: '100%', height: { xs: HEIGHT * 0.55, md: HEIGHT } }}>
    <pattern id="terrace" x="50%" width={width} height={HEIGHT} patternUnits="userSpaceOnUse">
      <path d={paths.walls[0]} fill="#2b2b2b" />
      <path d={paths.walls[1]} fill="#363636" />
      <path d={paths.dark} fill={COLOURS.ink} />
      <path d={paths.lit} fill={COLOURS.accent} />
    </pattern>
    <rect width="100%" height={HEIGHT} fill="url(#terrace)" />
  </Box>
)
