import Close from '@mui/icons-material/Close'
import Box from '@mui/material/Box'
import Drawer from '@mui/material/Drawer'
import IconButton from '@mui/material/IconButton'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { common } from '@latchkey/client/lang/common'
import { searchWords } from '@latchkey/client/search/words'
import { FilterPanel, type FilterPanelProps } from './FilterPanel'

/** The filters on a narrow screen, open for as long as it is drawn. */
const FilterSheet = ({ terms, onApply, onClose }: FilterPanelProps & { onClose: () => void }): ReactElement => (
  <Drawer open anchor="bottom" onClose={onClose} slotProps={{ paper: { 'aria-label': searchWords('filters'), 'sx': { maxWidth: 560, maxHeight: 'calc(100% - 16px)', mx: 'auto', borderRadius: '10px 10px 0 0' } } }}>
    <Box sx={{ display: 'flex', alignItems: 'center', justifyContent: 'space-between', pl: 2, pr: 0.5, py: 0.5, borderBottom: 1, borderColor: 'divider' }}>
      <Typography variant="h2">{searchWords('filters')}</Typography>
      <IconButton aria-label={common('close')} onClick={onClose}><Close /></IconButton>
    </Box>
    <FilterPanel
      terms={terms}
      onApply={(filters) => {
        onClose()
        onApply(filters)
      }}
    />
  </Drawer>
)

export default FilterSheet
