import { defineWords } from '../lang/defineWords'
import type { Checked, FieldErrors } from '../schemas/checkInput'
import type { Question } from '../schemas/listingViews'
import type { Answer } from '../schemas/messaging'
import { trimText } from './blankText'

export const ENQUIRY_LIMITS = { answer: 1_000, householdSize: 20 } as const

const words = defineWords({
  required: 'The landlord needs an answer to this.',
  oneOf: 'Choose one of: %{values}.',
  tooLong: 'Use at most %{limit} characters.',
  unknown: 'The landlord has changed their questions. Check your answers and send again.',
  twice: 'This question was answered twice.',
})

export interface GivenAnswer { questionId: string, value: string }

/** Where a question's fault is named in an error's `fields`. */
export const answerField = (questionId: string): string => `answers.${questionId}`

/** The values that a question takes, or none if it takes any text. */
export const choicesOf = ({ kind, options }: Question): string[] => ({ text: [], yesno: ['yes', 'no'], choice: options })[kind]

const loosely = (text: string): string => text.replace(/\s+/g, ' ').toLowerCase()

const readAnswer = (question: Question, given: string): { value?: string, fault?: string } => {
  if (given === '') {
    return question.required ? { fault: words('required') } : {}
  }
  if (question.kind === 'text') {
    return given.length > ENQUIRY_LIMITS.answer ? { fault: words('tooLong', { limit: ENQUIRY_LIMITS.answer }) } : { value: given }
  }
  const choices = choicesOf(question)
  const value = choices.includes(given) ? given : choices.find((choice) => loosely(choice) === loosely(given))
  return value === undefined ? { fault: words('oneOf', { values: choices.join(', ') }) } : { value }
}

/** Checks answers against a listing's questions, and gives them in the questions' order with blanks left out. */
export const checkAnswers = (questions: Question[], given: GivenAnswer[]): Checked<Answer[]> => {
  const fields: FieldErrors = {}
  if (given.some(({ questionId }) => !questions.some(({ id }) => id === questionId))) {
    fields.answers = words('unknown')
  }
  const answers = questions.flatMap((question) => {
    const [first, second] = given.filter(({ questionId }) => questionId === question.id)
    const { value, fault } = second ? { value: undefined, fault: words('twice') } : readAnswer(question, trimText(first?.value ?? ''))
    if (fault) {
      fields[answerField(question.id)] = fault
    }
    return value === undefined ? [] : [{ questionId: question.id, question: question.text, value }]
  })
  return Object.keys(fields).length > 0 ? { ok: false, fields } : { ok: true, value: answers }
}
