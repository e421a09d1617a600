import fc from 'fast-check'
import { answerField, checkAnswers } from '../src/rules/answers'
import { line, prose } from '../src/schemas/common'

const unseen = fc.string({ unit: fc.constantFrom(...' \t\n\u00a0\u00ad\u200b\u200c\u200d\u200e\u2060\u2800\u3164\ufe0f\ufeff'), minLength: 1 })

test('text that shows nothing is blank, in a line, in prose and in a required answer', () => {
  const question = { id: 'q', text: 'Your job?', kind: 'text', options: [], required: true }
  fc.assert(fc.property(unseen, (text) => {
    expect([line(1, 100), prose(1, 100)].map((schema) => schema.safeParse(text).success)).toEqual([false, false])
    expect(checkAnswers([question], [{ questionId: 'q', value: text }]).fields).toHaveProperty([answerField('q')])
  }), { seed: 1 })
})

test.each(['👨‍👩‍👧', '❤️', 'می‌خواهم', '.'])('the joiners and selectors in %s are kept', (text) => {
  expect([line(1, 100), prose(1, 100)].map((schema) => schema.parse(` ${text} `))).toEqual([text, text])
})
