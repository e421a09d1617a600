import VisibilityOffOutlined from '@mui/icons-material/VisibilityOffOutlined'
import Alert from '@mui/material/Alert'
import Box from '@mui/material/Box'
import { useDeferredValue, useMemo, type ReactElement } from 'react'
import { usePostcodeLocation } from '@latchkey/client/listings/location'
import { findExclusions } from '@latchkey/client/listings/wording'
import { formWords } from '@latchkey/client/listings/words'
import { findInName } from '@latchkey/masking/anyAddress'
import { createMasker, type HomeAddress } from '@latchkey/masking/masker'
import type { Span } from '@latchkey/masking/spans'
import { COLOURS } from '@latchkey/web-ui/theme'
import { useTyped, type FieldName } from './useTyped'

const CONTEXT = 30
const MOST_SHOWN = 10

interface ExcerptProps { before: string, masked: string, after: string }

const Excerpt = ({ before, masked, after }: ExcerptProps): ReactElement => (
  <li>
    {before.length > CONTEXT && '…'}
    {before.slice(-CONTEXT)}
    <Box component="mark" sx={{ px: 0.5, borderRadius: 0.5, bgcolor: COLOURS.accent, color: COLOURS.ink }}>{masked}</Box>
    {after.slice(0, CONTEXT)}
    {after.length > CONTEXT && '…'}
  </li>
)

const findMasked = (field: FieldName, text: string, home: HomeAddress): Span[] => field === 'displayName' ? findInName(text, home) : createMasker(home).spans(text)

/** What will be masked in a field, and any wording in it that turns people away, as it is typed. */
export const TextAdvice = ({ name }: { name: FieldName }): ReactElement => {
  const text = useDeferredValue([useTyped(name)].flat().join('\n'))
  const [addressFull, postcode] = [useTyped('addressFull'), useTyped('postcode')]
  const approxArea = usePostcodeLocation(postcode, useTyped('pin')).data?.approxArea
  const spans = useMemo(() => text ? findMasked(name, text, { addressFull, postcode, approxArea }) : [], [name, text, addressFull, postcode, approxArea])
  const exclusions = useMemo(() => findExclusions(text), [text])
  return (
    <Box aria-live="polite" sx={{ '& > *': { mt: 1 } }}>
      {spans.length > 0 && (
        <Alert role="note" severity="info" icon={<VisibilityOffOutlined />}>
          {formWords('masked')}
          <Box component="ul" sx={{ display: 'grid', gap: 0.5, m: 0, mt: 0.5, p: 0, listStyle: 'none', overflowWrap: 'anywhere' }}>
            {/* An excerpt stops at its neighbours, so that nothing masked is shown as if it were public. */}
            {spans.slice(0, MOST_SHOWN).map(({ start, end }, index) => (
              <Excerpt key={start} before={text.slice(spans[index - 1]?.end, start)} masked={text.slice(start, end)} after={text.slice(end, spans[index + 1]?.start)} />
            ))}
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
