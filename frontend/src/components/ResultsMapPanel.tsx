import Box from '@mui/material/Box'
import Skeleton from '@mui/material/Skeleton'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { useResultsMap } from '@latchkey/client/map/useResultsMap'
import type { SearchTerms } from '@latchkey/contract/rules/search'
import { ResultsMap } from '@latchkey/map/ResultsMap'
import { Loadable } from '@latchkey/web-ui/Loadable'
import { PinHomes } from './map/PinHomes'

const HEIGHT = { xs: 'max(20rem, 62vh)', md: 'max(26rem, 68vh)' }

/** Every match of a search on the map, with the homes of a chosen pin beside it or, on a phone, below. */
export const ResultsMapPanel = ({ search }: { search: SearchTerms }): ReactElement => {
  const { map, chosen, choose } = useResultsMap(search)
  return (
    <Loadable query={map} skeleton={<Skeleton variant="rounded" sx={{ height: HEIGHT }} />}>
      {({ area, pins, hint }) => (
        <Box sx={{ display: 'grid', gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: chosen && 'minmax(0, 1fr) min(21rem, 50%)' }, gap: 2 }}>
          <div>
            <Box sx={{ height: HEIGHT, border: 1, borderColor: 'divider', borderRadius: 1 }}>
              <ResultsMap area={area} pins={pins} chosen={chosen} onChoose={choose} />
            </Box>
            <Typography variant="body2" color="textSecondary" sx={{ mt: 1 }}>{hint}</Typography>
          </div>
          {chosen && <PinHomes key={chosen.key} search={search} group={chosen} onClose={() => choose()} height={HEIGHT.md} />}
        </Box>
      )}
    </Loadable>
  )
}
