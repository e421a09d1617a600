import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Dialog from '@mui/material/Dialog'
import DialogActions from '@mui/material/DialogActions'
import DialogContent from '@mui/material/DialogContent'
import DialogTitle from '@mui/material/DialogTitle'
import FormControlLabel from '@mui/material/FormControlLabel'
import Radio from '@mui/material/Radio'
import RadioGroup from '@mui/material/RadioGroup'
import Typography from '@mui/material/Typography'
import { useState, type ReactElement } from 'react'
import { describePart, partLabel } from '@latchkey/client/listings/describePart'
import type { Choices, Clash, Part } from '@latchkey/client/listings/merge'
import { clashWords, formWords } from '@latchkey/client/listings/words'
import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'

const OPTION = { alignItems: 'start', m: 0, mt: 1, pr: 1.5, border: 1, borderColor: 'divider', borderRadius: 1 }

const Version = ({ part, option: { side, parts } }: { part: Part, option: Clash['options'][number] }): ReactElement => (
  <Box component="span" sx={{ display: 'grid', gap: 0.25, py: 1.25 }}>
    <Typography component="span" variant="body2" color="textSecondary">{clashWords(side)}</Typography>
    <Box component="span" sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>{describePart(parts, part)}</Box>
    {part === 'photos' && (
      <Box component="span" sx={{ display: 'flex', flexWrap: 'wrap', gap: 0.5 }}>
        {parts.photos.map(({ url }) => <Box key={url} component="img" src={cardPhotoUrl(url)} alt="" sx={{ width: 60, height: 40, objectFit: 'cover', borderRadius: 0.5 }} />)}
      </Box>
    )}
  </Box>
)

/** Asks which version to keep of each thing that was changed both here and elsewhere. */
export const ClashDialog = ({ clashes, onSettle, onClose }: { clashes: Clash[], onSettle: (choices: Choices) => void, onClose: () => void }): ReactElement => {
  const [choices, setChoices] = useState<Choices>({})
  return (
    <Dialog open fullWidth onClose={onClose}>
      <DialogTitle>{clashWords('title')}</DialogTitle>
      <DialogContent dividers>
        <Typography color="textSecondary">{clashWords('note')}</Typography>
        {clashes.map(({ part, options }) => (
          <Box key={part} sx={{ mt: 2.5 }}>
            <Typography variant="h3">{partLabel(part)}</Typography>
            <RadioGroup aria-label={partLabel(part)} value={choices[part] ?? options[0]?.side} onChange={(_event, side) => setChoices({ ...choices, [part]: side })}>
              {options.map((option) => <FormControlLabel key={option.side} value={option.side} control={<Radio sx={{ p: 1.25 }} />} label={<Version part={part} option={option} />} sx={OPTION} />)}
            </RadioGroup>
          </Box>
        ))}
      </DialogContent>
      <DialogActions sx={{ px: 3, py: 1.5, flexWrap: 'wrap' }}>
        <Button onClick={onClose}>{formWords('backToForm')}</Button>
        <Button variant="contained" onClick={() => onSettle(choices)}>{clashWords('save')}</Button>
      </DialogActions>
    </Dialog>
  )
}
