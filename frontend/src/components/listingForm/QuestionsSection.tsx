import Add from '@mui/icons-material/Add'
import DeleteOutlined from '@mui/icons-material/DeleteOutlined'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import IconButton from '@mui/material/IconButton'
import type { ReactElement } from 'react'
import { useFieldArray } from 'react-hook-form'
import { BLANK_QUESTION, type TypedListing } from '@latchkey/client/listings/form'
import { formWords } from '@latchkey/client/listings/words'
import { QUESTION_KINDS } from '@latchkey/contract/choices'
import { LIMITS } from '@latchkey/contract/limits'
import { Choice, PublicEntry, Tick } from './fields'
import { Row, Section } from './Section'
import { useTyped } from './useTyped'

const QuestionFields = ({ index, onRemove }: { index: number, onRemove: () => void }): ReactElement => {
  const path = `questions.${index}` as const
  const label = formWords('question', { number: index + 1 })
  const kind = useTyped(`${path}.kind`)
  return (
    <Box role="group" aria-label={label} sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: 2, pt: 2.5, borderTop: 1, borderColor: 'divider' }}>
      <Box sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr) auto', gap: 1, alignItems: 'start' }}>
        <PublicEntry name={`${path}.text`} label={label} />
        <IconButton aria-label={formWords('removeQuestion', { number: index + 1 })} onClick={onRemove} sx={{ mt: 0.75 }}><DeleteOutlined /></IconButton>
      </Box>
      <Row>
        <Choice name={`${path}.kind`} label={formWords('questionKind')} choices={QUESTION_KINDS} labelOf={formWords} />
        <Box sx={{ alignSelf: 'center' }}><Tick name={`${path}.required`} label={formWords('required')} /></Box>
      </Row>
      {kind === 'choice' && <PublicEntry name={`${path}.options`} label={formWords('options')} hint={formWords('optionsHint')} multiline minRows={2} />}
    </Box>
  )
}

export const QuestionsSection = (): ReactElement => {
  // The default key is `id`, which would hide each question's own.
  const { fields, append, remove } = useFieldArray<TypedListing, 'questions', 'key'>({ name: 'questions', keyName: 'key' })
  return (
    <Section title={formWords('questions')} note={formWords('questionsNote')}>
      {fields.map(({ key }, index) => <QuestionFields key={key} index={index} onRemove={() => remove(index)} />)}
      {fields.length < LIMITS.questions && (
        <Button variant="outlined" startIcon={<Add />} onClick={() => append(BLANK_QUESTION)} sx={{ justifySelf: 'start' }}>{formWords('addQuestion')}</Button>
      )}
    </Section>
  )
}
