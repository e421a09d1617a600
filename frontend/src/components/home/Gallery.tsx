import Fullscreen from '@mui/icons-material/Fullscreen'
import Box from '@mui/material/Box'
import ButtonBase from '@mui/material/ButtonBase'
import { lazy, Suspense, useRef, useState, type MouseEvent, type ReactElement } from 'react'
import { cardWords } from '@latchkey/client/cards/describeCard'
import { galleryWords } from '@latchkey/client/homes/words'
import { gallerySources } from '@latchkey/contract/rules/gallerySources'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import type { Photo } from '@latchkey/contract/schemas/listingViews'
import { COLOURS } from '@latchkey/web-ui/theme'
import { CornerButton, PhotoSlider, type PhotoChoice } from './PhotoSlider'

const PhotoViewer = lazy(() => import('./PhotoViewer'))

export const GALLERY_FRAME = { position: 'relative', display: 'grid', placeItems: 'center', aspectRatio: '3 / 2', overflow: 'hidden', borderRadius: { md: 1 }, bgcolor: COLOURS.hairline }
const FILLED = { display: 'block', width: '100%', height: '100%', objectFit: 'cover' }
/** Further than this, a press was a drag and not a click. */
const CLICK_SLOP = 6

const Thumbnails = ({ photos, index, onChange }: PhotoChoice): ReactElement => (
  <Box sx={{ display: { xs: 'none', md: 'flex' }, gap: 1, mt: 0.5, mx: -0.5, p: 0.5, overflowX: 'auto' }}>
    {photos.map(({ url }, at) => (
      <ButtonBase
        key={url}
        aria-label={galleryWords('show', { number: at + 1 })}
        aria-current={at === index}
        onClick={() => onChange(at)}
        sx={{ flex: 'none', width: 108, height: 72, overflow: 'hidden', borderRadius: 1, bgcolor: COLOURS.hairline, boxShadow: at === index ? `0 0 0 3px ${COLOURS.accent}` : undefined }}
      >
        <Box component="img" src={cardPhotoUrl(url)} alt="" loading="lazy" sx={FILLED} />
      </ButtonBase>
    ))}
  </Box>
)

/** A home's photos, in a frame whose size is known before they load. */
export const Gallery = ({ photos }: { photos: Photo[] }): ReactElement => {
  const [chosen, onChange] = useState(0)
  const [enlarged, setEnlarged] = useState(false)
  const pressedAt = useRef(0)
  if (photos.length === 0) {
    return <Box sx={GALLERY_FRAME}>{cardWords('noPhoto')}</Box>
  }
  const choice = { photos, index: Math.min(chosen, photos.length - 1), onChange }
  const draw = (photo: Photo, alt: string): ReactElement => (
    <Box
      component="img"
      {...gallerySources(photo)}
      alt={alt}
      fetchPriority="high"
      onPointerDown={({ clientX }: MouseEvent) => void (pressedAt.current = clientX)}
      onClick={({ clientX }: MouseEvent) => setEnlarged(Math.abs(clientX - pressedAt.current) < CLICK_SLOP)}
      sx={{ ...FILLED, cursor: 'zoom-in' }}
    />
  )
  return (
    <section aria-label={galleryWords('gallery')}>
      <Box sx={GALLERY_FRAME}>
        <PhotoSlider {...choice} draw={draw} />
        <CornerButton label={galleryWords('enlarge')} edge="bottom" onClick={() => setEnlarged(true)}><Fullscreen /></CornerButton>
      </Box>
      {photos.length > 1 && <Thumbnails {...choice} />}
      {enlarged && <Suspense><PhotoViewer {...choice} onClose={() => setEnlarged(false)} /></Suspense>}
    </section>
  )
}
