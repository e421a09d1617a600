import fc from 'fast-check'
import { checkAnswers } from '@latchkey/contract/rules/answers'
import { choicesFor, readEnquiry } from '../../src/messaging/enquiryDraft'
import { withLatestPage, withMessages } from '../../src/messaging/thread'
import { nameDay, timelineOf } from '../../src/messaging/timeline'

const ID = 'a'.repeat(24)
const message = (minute, more = {}) => ({ id: `m${minute}`, clientId: `c${minute}`, senderId: 'me', kind: 'text', body: `${minute}`, answers: [], sentAt: `2027-01-04T10:${minute}:00.000Z`, ...more })

describe('the enquiry form', () => {
  test('names every fault at once', () => {
    const questions = [{ id: 'job', kind: 'text', text: 'Job?', options: [], required: true }]
    const { fields } = readEnquiry({ body: ' ', householdSize: 'two', moveIn: '2001-01-01' }, { id: ID, questions }, 'c')
    expect(Object.keys(fields).sort()).toEqual(['answers.job', 'body', 'displayName', 'householdSize', 'moveIn'])
  })

  test('whatever it lets through, the server takes, with every required question answered', () => {
    const text = fc.string({ minLength: 1 }).map((option) => option.trim() || 'x')
    const asked = fc.record({ kind: fc.constantFrom('text', 'yesno', 'choice'), text, options: fc.array(text, { minLength: 2, maxLength: 4 }), required: fc.boolean(), typed: fc.string(), pick: fc.nat(4) })
    fc.assert(fc.property(fc.array(asked, { maxLength: 4 }), (drawn) => {
      const questions = drawn.map((question, index) => ({ ...question, id: `q${index}` }))
      const given = questions.map((question) => question.kind === 'text' ? question.typed : choicesFor(question)[question.pick]?.value ?? '')
      const draft = { body: 'Hello', displayName: 'Sam', ...Object.fromEntries(given.map((value, index) => [`answers.q${index}`, value])) }
      const read = readEnquiry(draft, { id: ID, questions }, 'c')
      expect(read.ok).toBe(questions.every(({ required }, index) => !required || given[index].trim() !== ''))
      if (read.ok) {
        expect(checkAnswers(questions, read.value.answers).value.map(({ value }) => value)).toEqual(given.map((value) => value.trim()).filter(Boolean))
      }
    }), { seed: 6 })
  })
})

describe('a thread', () => {
  const held = withLatestPage(undefined, { items: [message(11), message(10)], nextCursor: 'before 10' })
  const bodies = ({ messages, olderCursor }) => [olderCursor, ...messages.map(({ body }) => body)]

  test('keeps what it holds when the newest page joins on', () => {
    expect(bodies(withLatestPage(held, { items: [message(12), message(11)], nextCursor: 'before 11' }))).toEqual(['before 10', '10', '11', '12'])
  })

  test('does not take a message that came by socket for proof that none is missing', () => {
    const heard = withMessages(held, [message(13), message(15)])
    expect(bodies(withLatestPage(heard, { items: [message(14), message(13)], nextCursor: 'before 13' }))).toEqual(['before 13', '13', '14', '15'])
  })

  test('shows a message once while it is both delivered and queued', () => {
    const queue = [{ conversationId: ID, clientId: 'c10', body: '10' }, { conversationId: ID, clientId: 'c11', body: '11' }, { conversationId: 'other', clientId: 'x', body: 'x' }]
    const rows = timelineOf({ id: ID, otherParty: { id: 'them', displayName: 'Lena' } }, [message(10), message(12, { senderId: 'them', clientId: 'c11' })], queue)
    expect(rows.map(({ body, caption }) => [body, caption])).toEqual([['10', '10:10 · Sent'], ['12', '10:12'], ['11', 'Sending…']])
  })

  test.each([
    ['2027-03-28T23:30Z', 'Today'],
    ['2027-03-28T00:30Z', 'Yesterday'],
    ['2027-03-27T23:30Z', '27 Mar'],
    ['2026-03-27T12:00Z', '27 Mar 2026'],
  ])('names %s as %s just after the clocks go forward', (when, name) => {
    expect(nameDay(when, 'd MMM', new Date('2027-03-28T23:45Z'))).toBe(name)
  })
})
