import Close from '@mui/icons-material/Close'
import Box from '@mui/material/Box'
import Drawer from '@mui/material/Drawer'
import IconButton from '@mui/material/IconButton'
import type { ReactElement } from 'react'
import { common } from '@latchkey/client/lang/common'
import type { MenuEntry } from '@/hooks/useMenu'
import { shellWords } from '@/lang/shell'
import { MenuLinks } from './MenuLinks'

/** The main menu at phone width. */
const MenuDrawer = ({ menu, onClose }: { menu: MenuEntry[], onClose: () => void }): ReactElement => (
  <Drawer open anchor="right" onClose={onClose} slotProps={{ paper: { 'aria-label': shellWords('menu') } }}>
    <Box component="nav" aria-label={shellWords('mainMenu')} onClick={onClose} sx={{ display: 'grid', gap: 0.5, minWidth: 260, p: 1.25 }}>
      <IconButton aria-label={common('close')} sx={{ justifySelf: 'end' }}><Close /></IconButton>
      <MenuLinks menu={menu} />
    </Box>
  </Drawer>
)

export default MenuDrawer
