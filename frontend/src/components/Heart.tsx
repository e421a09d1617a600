import Favorite from '@mui/icons-material/Favorite'
import FavoriteBorder from '@mui/icons-material/FavoriteBorder'
import IconButton from '@mui/material/IconButton'
import type { ReactElement } from 'react'
import { useHeart, type Heartable } from '@latchkey/client/shortlist/useHeart'
import { COLOURS } from '@latchkey/web-ui/theme'

export const Heart = ({ home }: { home: Heartable }): ReactElement => {
  const { saved, label, toggle } = useHeart(home)
  return (
    <IconButton
      aria-label={label}
      onClick={toggle}
      sx={{ 'border': 1, 'borderColor': 'divider', 'color': saved ? COLOURS.heart : COLOURS.ink, '&, &:hover': { bgcolor: COLOURS.paper } }}
    >
      {saved ? <Favorite /> : <FavoriteBorder />}
    </IconButton>
  )
}
