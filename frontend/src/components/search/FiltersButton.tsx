import Tune from '@mui/icons-material/Tune'
import Button from '@mui/material/Button'
import { lazy, Suspense, useState, type ReactElement } from 'react'
import { searchWords } from '@latchkey/client/search/words'
import { activeFilterGroups } from '@latchkey/contract/rules/filters'
import type { FilterPanelProps } from './FilterPanel'

const FilterSheet = lazy(() => import('./FilterSheet'))

export const FiltersButton = (panel: FilterPanelProps): ReactElement => {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button variant="outlined" aria-haspopup="dialog" startIcon={<Tune />} onClick={() => setOpen(true)}>
        {searchWords('filtersWithCount', { count: activeFilterGroups(panel.terms.filters).length })}
      </Button>
      {open && <Suspense><FilterSheet {...panel} onClose={() => setOpen(false)} /></Suspense>}
    </>
  )
}
