import AddPhotoAlternateOutlined from '@mui/icons-material/AddPhotoAlternateOutlined'
import Alert from '@mui/material/Alert'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import { useRef, useState, type ChangeEvent, type DragEvent, type ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useSite } from '@latchkey/client/api/useSite'
import type { TypedListing } from '@latchkey/client/listings/form'
import type { Uploader } from '@latchkey/client/listings/uploads'
import { formWords } from '@latchkey/client/listings/words'
import { formatFileSize } from '@latchkey/contract/lang/listingFaults'
import { LIMITS } from '@latchkey/contract/limits'
import { FieldFault } from './FieldFault'
import { PhotoTile, UploadTile } from './PhotoTiles'
import { Section } from './Section'

const ACCEPTED = 'image/jpeg,image/png,image/webp,image/avif,image/heic,image/heif,.heic,.heif'
const limit = LIMITS.photosPerListing

export const PhotosSection = ({ uploader }: { uploader: Uploader }): ReactElement => {
  const { field: { value: photos, onChange }, formState: { errors } } = useController<TypedListing, 'photos'>({ name: 'photos' })
  const uploads = uploader.useUploads()
  const site = useSite()
  const [news, setNews] = useState('')
  const picker = useRef<HTMLInputElement>(null)

  const add = (chosen: FileList | null): void => {
    const files = Array.from(chosen ?? [])
    const room = limit - photos.length - uploads.length
    uploader.add(files.slice(0, room))
    setNews(files.length > room ? formWords('tooManyPhotos', { limit, count: files.length - room }) : '')
  }
  const pick = ({ target }: ChangeEvent<HTMLInputElement>): void => {
    add(target.files)
    // Lets the same file be chosen again.
    target.value = ''
  }
  const drop = (event: DragEvent): void => {
    event.preventDefault()
    if (event.dataTransfer.files.length > 0) {
      add(event.dataTransfer.files)
    }
  }
  const move = (from: number, to: number): void => {
    const moved = [...photos]
    moved.splice(to, 0, ...moved.splice(from, 1))
    onChange(moved)
    setNews(formWords('photoMoved', { number: to + 1, total: photos.length }))
  }

  return (
    <div onDragOver={(event) => event.preventDefault()} onDrop={drop}>
      <Section title={formWords('photos')} note={formWords('photosNote')}>
        <Alert role="note" severity="warning">{formWords('doorNumbers')}</Alert>
        {photos.length + uploads.length > 0 && (
          <Box component="ol" sx={{ display: 'grid', gridTemplateColumns: { xs: 'repeat(auto-fill, minmax(136px, 1fr))', sm: 'repeat(auto-fill, minmax(180px, 1fr))' }, gap: 1.5, m: 0, p: 0 }}>
            {photos.map((photo, index) => (
              <PhotoTile
                key={photo.url}
                photo={photo}
                index={index}
                last={index === photos.length - 1}
                fault={errors.photos?.[index]?.message}
                onMove={move}
                onRemove={() => onChange(photos.filter((other) => other !== photo))}
              />
            ))}
            {uploads.map((upload) => <UploadTile key={upload.key} upload={upload} uploader={uploader} />)}
          </Box>
        )}
        <div>
          <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5, p: 2, border: '1px dashed', borderColor: errors.photos ? 'error.main' : 'text.secondary', borderRadius: 1 }}>
            <Button variant="outlined" startIcon={<AddPhotoAlternateOutlined />} onClick={() => picker.current?.click()}>{formWords('addPhotos')}</Button>
            <Typography variant="body2" color="textSecondary">
              <Box component="span" sx={{ '@media (hover: none)': { display: 'none' } }}>{formWords('dropPhotos')} </Box>
              {formWords('photoKinds', { limit })} {site && formWords('photoSize', { size: formatFileSize(site.maxPhotoBytes) })}
            </Typography>
            <input ref={picker} type="file" accept={ACCEPTED} multiple hidden onChange={pick} />
          </Box>
          <FieldFault message={errors.photos?.message} />
          <Typography role="status" variant="body2" color="textSecondary" sx={{ mt: news ? 1 : 0 }}>{news}</Typography>
        </div>
      </Section>
    </div>
  )
}
