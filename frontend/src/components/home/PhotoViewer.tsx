import Close from '@mui/icons-material/Close'
import Box from '@mui/material/Box'
import Dialog from '@mui/material/Dialog'
import type { KeyboardEvent, ReactElement } from 'react'
import { galleryWords } from '@latchkey/client/homes/words'
import { common } from '@latchkey/client/lang/common'
import { COLOURS } from '@latchkey/web-ui/theme'
import { CornerButton, PhotoSlider, stepPhoto, type PhotoChoice } from './PhotoSlider'

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 }

/** The photos whole, on the full screen. */
const PhotoViewer = ({ onClose, ...choice }: PhotoChoice & { onClose: () => void }): ReactElement => (
  <Dialog
    open
    fullScreen
    onClose={onClose}
    onKeyDown={({ key }: KeyboardEvent) => choice.onChange(stepPhoto(choice, STEPS[key] ?? 0))}
    slotProps={{ paper: { 'aria-label': galleryWords('gallery'), 'sx': { m: 0, bgcolor: COLOURS.bar } } }}
  >
    <PhotoSlider {...choice} draw={(photo, alt) => <Box component="img" src={photo.url} alt={alt} sx={{ width: '100%', height: '100%', objectFit: 'contain' }} />} />
    <CornerButton label={common('close')} edge="top" onClick={onClose}><Close /></CornerButton>
  </Dialog>
)

export default PhotoViewer
