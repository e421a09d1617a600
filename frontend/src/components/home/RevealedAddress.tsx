import ContentCopyOutlined from '@mui/icons-material/ContentCopyOutlined'
import Box from '@mui/material/Box'
import IconButton from '@mui/material/IconButton'
import Typography from '@mui/material/Typography'
import type { ReactElement } from 'react'
import { addressLine, copyAndTell, type FullAddress } from '@latchkey/client/homes/copying'
import { addressWords } from '@latchkey/client/homes/words'
import { COLOURS } from '@latchkey/web-ui/theme'

/** A home's full address, with a button to copy it. `compact` is one line, for a header. */
export const RevealedAddress = ({ compact, ...address }: FullAddress & { compact?: boolean }): ReactElement => {
  const line = addressLine(address)
  return (
    <Box sx={{ display: 'flex', alignItems: 'center', gap: 0.5, ...!compact && { justifyContent: 'space-between', py: 1, pl: 1.5, pr: 0.5, borderRadius: 1, bgcolor: COLOURS.wash } }}>
      <Box sx={{ minWidth: 0 }}>
        {!compact && <Typography variant="body2" color="textSecondary">{addressWords('title')}</Typography>}
        <Typography variant={compact ? 'body2' : 'body1'} sx={{ fontWeight: compact ? 400 : 600 }}>{line}</Typography>
      </Box>
      <IconButton aria-label={addressWords('copy')} title={addressWords('copy')} onClick={() => copyAndTell(() => navigator.clipboard.writeText(line), addressWords('copied'))}>
        <ContentCopyOutlined fontSize="small" />
      </IconButton>
    </Box>
  )
}
