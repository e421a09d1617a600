import { nanoid } from 'nanoid'
import type { QuestionInput } from '@latchkey/contract/schemas/listingInput'
import type { Question } from '@latchkey/contract/schemas/listingViews'

const ID_LENGTH = 10

/** Gives each question an id. One that names a current id, or repeats a current question's words, keeps that id wherever it moves. */
export const identifyQuestions = (wanted: QuestionInput[], current: Question[] = []): Question[] => {
  const unclaimed = new Set(current)
  const claim = (matches: (question: Question) => boolean): string | undefined => {
    const question = [...unclaimed].find(matches)
    return question && unclaimed.delete(question) ? question.id : undefined
  }
  const named = wanted.map(({ id }) => claim((question) => question.id === id))
  return wanted.map(({ text, kind, options, required }, index) => ({
    id: named[index] ?? claim((question) => question.text === text && question.kind === kind) ?? nanoid(ID_LENGTH),
    text,
    kind,
    options: kind === 'choice' ? options : [],
    required,
  }))
}
