import HomeOutlined from '@mui/icons-material/HomeOutlined'
import Avatar from '@mui/material/Avatar'
import type { ReactElement } from 'react'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import { COLOURS } from '@latchkey/web-ui/theme'

/** A home's first photo, or an icon where there is none. */
export const Thumbnail = ({ url, size }: { url?: string, size: number }): ReactElement => (
  <Avatar variant="rounded" src={url && cardPhotoUrl(url)} alt="" sx={{ width: size, height: size, bgcolor: COLOURS.wash, color: COLOURS.muted }}><HomeOutlined /></Avatar>
)
