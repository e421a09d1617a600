import ChevronLeft from '@mui/icons-material/ChevronLeft'
import ChevronRight from '@mui/icons-material/ChevronRight'
import DeleteOutlined from '@mui/icons-material/DeleteOutlined'
import Refresh from '@mui/icons-material/Refresh'
import Box from '@mui/material/Box'
import IconButton from '@mui/material/IconButton'
import LinearProgress from '@mui/material/LinearProgress'
import Typography from '@mui/material/Typography'
import type { DragEvent, ReactElement } from 'react'
import type { Upload, Uploader } from '@latchkey/client/listings/uploads'
import { formWords } from '@latchkey/client/listings/words'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import type { Photo } from '@latchkey/contract/schemas/listingViews'
import { COLOURS } from '@latchkey/web-ui/theme'
import { CARD_PHOTO_RATIO } from '@/components/HomeCard'
import { FieldFault } from './FieldFault'

const TILE = { position: 'relative', display: 'flex', flexDirection: 'column', overflow: 'hidden', border: 1, borderColor: 'divider', borderRadius: 1 }
const BUTTONS = { 'display': 'flex', 'flexWrap': 'wrap', 'justifyContent': 'space-between', 'mt': 'auto', '& [aria-disabled=true]': { opacity: 0.3 } }
const DRAGGED_PLACE = 'application/x-photo-place'

interface PhotoTileProps { photo: Photo, index: number, last: boolean, fault?: string, onMove: (from: number, to: number) => void, onRemove: () => void }

/** A photo on the form, moved by dragging or by its buttons. Those at either end stay focusable, so the keyboard keeps its place. */
export const PhotoTile = ({ photo, index, last, fault, onMove, onRemove }: PhotoTileProps): ReactElement => {
  const place = { number: index + 1 }
  const isPhoto = (event: DragEvent): boolean => event.dataTransfer.types.includes(DRAGGED_PLACE)
  return (
    <Box
      component="li"
      draggable
      onDragStart={(event) => event.dataTransfer.setData(DRAGGED_PLACE, String(index))}
      onDrop={(event) => isPhoto(event) && onMove(Number(event.dataTransfer.getData(DRAGGED_PLACE)), index)}
      sx={{ ...TILE, cursor: 'grab' }}
    >
      <Box component="img" src={cardPhotoUrl(photo.url)} alt={formWords('photoNumber', place)} draggable={false} sx={{ width: '100%', aspectRatio: CARD_PHOTO_RATIO, objectFit: 'cover' }} />
      {index === 0 && (
        <Typography variant="body2" sx={{ position: 'absolute', top: 6, left: 6, px: 1, borderRadius: 1, bgcolor: COLOURS.ink, color: COLOURS.paper }}>{formWords('cover')}</Typography>
      )}
      <Box sx={{ px: 1 }}><FieldFault message={fault} /></Box>
      <Box sx={BUTTONS}>
        <IconButton aria-label={formWords('photoEarlier', place)} aria-disabled={index === 0} onClick={() => index > 0 && onMove(index, index - 1)}><ChevronLeft /></IconButton>
        <IconButton aria-label={formWords('photoLater', place)} aria-disabled={last} onClick={() => !last && onMove(index, index + 1)}><ChevronRight /></IconButton>
        <IconButton aria-label={formWords('photoRemove', place)} onClick={onRemove}><DeleteOutlined /></IconButton>
      </Box>
    </Box>
  )
}

/** A photo that is on its way, or that failed. */
export const UploadTile = ({ upload: { key, file: { name }, percent, fault, refused }, uploader }: { upload: Upload, uploader: Uploader }): ReactElement => (
  <Box component="li" sx={TILE}>
    <Box sx={{ flex: 1, display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', alignContent: 'center', gap: 1, minHeight: 96, p: 1.5, bgcolor: COLOURS.wash }}>
      {fault
        ? <div role="alert"><Typography variant="body2" sx={{ overflowWrap: 'anywhere' }}>{name}</Typography><FieldFault message={fault} /></div>
        : (
            <>
              <Typography variant="body2" noWrap>{name}</Typography>
              <LinearProgress aria-label={formWords('uploading', { name })} variant={percent < 100 ? 'determinate' : 'indeterminate'} value={percent} />
            </>
          )}
    </Box>
    <Box sx={BUTTONS}>
      {fault && !refused && <IconButton aria-label={formWords('retryUpload', { name })} onClick={() => uploader.retry(key)}><Refresh /></IconButton>}
      <IconButton aria-label={formWords('cancelUpload', { name })} onClick={() => uploader.remove(key)} sx={{ ml: 'auto' }}><DeleteOutlined /></IconButton>
    </Box>
  </Box>
)
