import VisibilityOffOutlined from '@mui/icons-material/VisibilityOffOutlined'
import Alert from '@mui/material/Alert'
import Box from '@mui/material/Box'
import { useDeferredValue, useMemo, type ReactElement } from 'react'
import { usePostcodeLocation } from '@latchkey/client/listings/location'
import { findExclusions } from '@latchkey/client/listings/wording'
import { formWords } from '@latchkey/client/listings/words'
import { createMasker } from '@latchkey/masking/masker'
import { COLOURS } from '@latchkey/web-ui/theme'
import { useTyped, type FieldName } from './useTyped'

const CONTEXT = 30
const MOST_SHOWN = 10

const Excerpt = ({ text, start, end }: { text: string, start: number, end: number }): ReactElement => (
  <li>
    {start > CONTEXT && '…'}
    {text.slice(Math.max(0, start - CONTEXT), start)}
    <Box component="mark" sx={{ px: 0.5, borderRadius: 0.5, bgcolor: COLOURS.accent, color: COLOURS.ink }}>{text.slice(start, end)}</Box>
    {text.slice(end, end + CONTEXT)}
    {end + CONTEXT < text.length && '…'}
  </li>
)

/** What will be masked in a field, and any wording in it that turns people away, as it is typed. */
export const TextAdvice = ({ name }: { name: FieldName }): ReactElement => {
  const text = useDeferredValue([useTyped(name)].flat().join('\n'))
  const [addressFull, postcode] = [useTyped('addressFull'), useTyped('postcode')]
  const approxArea = usePostcodeLocation(postcode, useTyped('pin')).data?.approxArea
  const spans = useMemo(() => text ? createMasker({ addressFull, postcode, approxArea }).spans(text) : [], [text, addressFull, postcode, approxArea])
  const exclusions = useMemo(() => findExclusions(text), [text])
  return (
    <Box aria-live="polite" sx={{ '& > *': { mt: 1 } }}>
      {spans.length > 0 && (
        <Alert role="note" severity="info" icon={<VisibilityOffOutlined />}>
          {formWords('masked')}
          <Box component="ul" sx={{ display: 'grid', gap: 0.5, m: 0, mt: 0.5, p: 0, listStyle: 'none', overflowWrap: 'anywhere' }}>
            {spans.slice(0, MOST_SHOWN).map(({ start, end }) => <Excerpt key={start} text={text} start={start} end={end} />)}
          </Box>
        </Alert>
      )}
      {exclusions.length > 0 && (
        <Alert role="note" severity="warning">
          {[...exclusions.map(({ group, phrase }) => formWords(group, { phrase })), formWords('exclusionAdvice')].join(' ')}
        </Alert>
      )}
    </Box>
  )
}
