import ChevronLeft from '@mui/icons-material/ChevronLeft'
import ChevronRight from '@mui/icons-material/ChevronRight'
import Box from '@mui/material/Box'
import IconButton from '@mui/material/IconButton'
import { lazy, Suspense, useState, type ReactElement, type ReactNode } from 'react'
import { galleryWords } from '@latchkey/client/homes/words'
import type { Photo } from '@latchkey/contract/schemas/listingViews'
import { COLOURS } from '@latchkey/web-ui/theme'

const SwipeTrack = lazy(() => import('./SwipeTrack'))

const OVER_PHOTO = { 'position': 'absolute', 'color': COLOURS.ink, '&, &:hover': { bgcolor: COLOURS.paper }, 'boxShadow': 1 }
const ARROW = { ...OVER_PHOTO, top: '50%', transform: 'translateY(-50%)' }

export interface PhotoChoice { photos: Photo[], index: number, onChange: (index: number) => void }

/** The place of the photo so many on, going round at the ends. */
export const stepPhoto = ({ photos, index }: PhotoChoice, by: number): number => (index + by + photos.length) % photos.length

/** Photos to swipe through, with arrows and a count. It fills its parent, and a photo loads only as it is about to be seen. */
export const PhotoSlider = ({ draw, ...choice }: PhotoChoice & { draw: (photo: Photo, alt: string) => ReactNode }): ReactElement => {
  const { photos, index, onChange } = choice
  const [touched, setTouched] = useState(false)
  const count = { number: index + 1, total: photos.length }
  const isNeeded = (at: number): boolean => at === index || (touched && Math.abs(at - index) === 1)
  const slides = photos.map((photo, at) => (
    <Box key={photo.url} sx={{ height: '100%', verticalAlign: 'top', outline: 0 }}>
      {isNeeded(at) && draw(photo, galleryWords('photo', { ...count, number: at + 1 }))}
    </Box>
  ))

  return (
    <Box onPointerEnter={() => setTouched(true)} onFocus={() => setTouched(true)} sx={{ position: 'absolute', inset: 0 }}>
      {/* The photo and the arrows do not wait for the script that swipes. */}
      <Suspense fallback={slides[index]}>
        {photos.length > 1 ? <SwipeTrack index={index} onChange={onChange}>{slides}</SwipeTrack> : slides}
      </Suspense>
      {photos.length > 1 && (
        <>
          <IconButton aria-label={galleryWords('previous')} onClick={() => onChange(stepPhoto(choice, -1))} sx={{ ...ARROW, left: 8 }}><ChevronLeft /></IconButton>
          <IconButton aria-label={galleryWords('next')} onClick={() => onChange(stepPhoto(choice, 1))} sx={{ ...ARROW, right: 8 }}><ChevronRight /></IconButton>
          <Box aria-live="polite" sx={{ position: 'absolute', left: 10, bottom: 10, px: 1, py: 0.25, borderRadius: 1, bgcolor: COLOURS.ink, color: COLOURS.paper, fontSize: '0.875rem' }}>
            {galleryWords('position', count)}
          </Box>
        </>
      )}
    </Box>
  )
}

/** A button in one corner of a slider. */
export const CornerButton = ({ label, edge, onClick, children }: { label: string, edge: 'top' | 'bottom', onClick: () => void, children: ReactNode }): ReactElement => (
  <IconButton aria-label={label} onClick={onClick} sx={{ ...OVER_PHOTO, right: 8, [edge]: 8 }}>{children}</IconButton>
)
