import { findExclusions } from '../../src/listings/wording'

const groupsIn = (text) => findExclusions(text).map(({ group }) => group)

test.each([
  'Sorry, NO DSS.',
  'no  housing benefit',
  'Professionals only',
  'We don\'t accept Universal Credit',
  'We can’t take tenants on benefits',
  'DSS not accepted',
  'No pets/smokers/DSS',
  'Applicants must be in full-time employment',
])('"%s" turns away people on benefits', (text) => expect(groupsIn(text)).toEqual(['benefits']))

test.each([
  'No children',
  'No pets, smokers or kids please',
  'Not suitable for families',
  'Unsuitable for young children',
  'Adults only',
  'Children are not allowed',
])('"%s" turns away children', (text) => expect(groupsIn(text)).toEqual(['children']))

test.each([
  'Ideal for families, and DSS is welcome.',
  'The flat benefits from a garden.',
  'No pets. Children welcome.',
  'No pets, children welcome',
  'There is no family bathroom.',
  'No children\'s play area nearby',
  'Suits professionals or students',
  'A piano kids will love',
])('"%s" turns nobody away', (text) => expect(groupsIn(text)).toEqual([]))

test('the words at fault are quoted', () => {
  expect(findExclusions('Lovely flat. No DSS or children, sorry.')).toEqual([
    { group: 'children', phrase: 'No DSS or children' },
    { group: 'benefits', phrase: 'No DSS' },
  ])
})
