import { ukToday } from '@latchkey/contract/lang/format'
import { answerField, checkAnswers, choicesOf, ENQUIRY_LIMITS } from '@latchkey/contract/rules/answers'
import { trimText } from '@latchkey/contract/rules/blankText'
import { checkInput, type Checked } from '@latchkey/contract/schemas/checkInput'
import type { Listing, Question } from '@latchkey/contract/schemas/listingViews'
import { enquiryInputSchema, type EnquiryInput } from '@latchkey/contract/schemas/messaging'
import type { Draft } from './drafts'
import { answerLabel } from './timeline'
import { enquiryWords as words } from './words'

export interface Choice { value: string, label: string }

const toChoices = (values: string[]): Choice[] => [...new Set(values)].map((value) => ({ value, label: answerLabel(value) }))

export const PET_CHOICES = toChoices(['yes', 'no'])

export const choicesFor = (question: Question): Choice[] => toChoices(choicesOf(question))

export const questionLabel = ({ text, required }: Question): string => required ? words('required', { question: text }) : text

/** Checks the form by the server's own rules, and words the faults for its fields. */
export const readEnquiry = (draft: Draft, { id, questions }: Pick<Listing, 'id' | 'questions'>, clientId: string): Checked<EnquiryInput> => {
  const answers = questions.map((question) => ({ questionId: question.id, value: draft[answerField(question.id)] ?? '' }))
  const answered = checkAnswers(questions, answers)
  const input = checkInput(enquiryInputSchema, {
    listingId: id,
    clientId,
    body: draft.body,
    displayName: draft.displayName ?? '',
    moveIn: draft.moveIn || undefined,
    householdSize: draft.householdSize?.trim() ? Number(draft.householdSize) : undefined,
    pets: draft.pets ? draft.pets === 'yes' : undefined,
  })
  const fields = { ...!input.ok && input.fields, ...!answered.ok && answered.fields }
  if (!trimText(draft.displayName ?? '')) {
    fields.displayName = words('nameNeeded')
  }
  if (fields.householdSize) {
    fields.householdSize = words('householdFault', { most: ENQUIRY_LIMITS.householdSize })
  }
  if (fields.moveIn || (draft.moveIn && draft.moveIn < ukToday())) {
    fields.moveIn = words('moveInFault')
  }
  return input.ok && Object.keys(fields).length === 0 ? { ok: true, value: { ...input.value, answers } } : { ok: false, fields }
}
