import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import ts from 'typescript'

const SOURCE = fileURLToPath(new URL('../../src', import.meta.url))

/** The code that may touch a listing's private fields. All but the views only store, mask or erase them. */
const TRUSTED = [
  'services/privacy/',
  'services/listings/compose.ts',
  'services/listings/listings.ts',
  'services/listings/location.ts',
  'services/moderation/masking.ts',
  'services/closing/',
  'setup/demo/',
  'models/Listing.ts',
]

const PRIVATE_FIELDS = new Set(['addressFull', 'postcode', 'title', 'description', 'inclusions', 'features', 'material', 'questions', 'landlordRegistration'])

const isListing = (node) => /(^|\.)listing$/.test(node.getText())

/** Any mention of `addressFull`, and any read of a listing's postcode or unmasked text, by name or by spreading it. */
const privateReads = (code) => {
  const found = []
  const visit = (node) => {
    const isRead = ((ts.isIdentifier(node) || ts.isStringLiteral(node)) && /\baddressFull\b/.test(node.text))
      || (ts.isPropertyAccessExpression(node) && isListing(node.expression) && PRIVATE_FIELDS.has(node.name.text))
      || (ts.isSpreadAssignment(node) && isListing(node.expression))
      || (ts.isVariableDeclaration(node) && ts.isObjectBindingPattern(node.name) && node.initializer && isListing(node.initializer)
        && node.name.elements.some((element) => element.dotDotDotToken || PRIVATE_FIELDS.has((element.propertyName ?? element.name).getText())))
    if (isRead) {
      found.push(node.getText())
    }
    ts.forEachChild(node, visit)
  }
  visit(ts.createSourceFile('code.ts', code, ts.ScriptTarget.Latest, true))
  return found
}

test('no code outside the views reads a listing\'s address, postcode or unmasked text', () => {
  const files = readdirSync(SOURCE, { recursive: true }).map((file) => file.replaceAll(path.sep, '/'))
    .filter((file) => file.endsWith('.ts') && !TRUSTED.some((trusted) => file.startsWith(trusted)))
  expect(files.length).toBeGreaterThan(50)
  expect(files.flatMap((file) => privateReads(readFileSync(path.join(SOURCE, file), 'utf8')).map((read) => `${file}: ${read}`))).toEqual([])
})

test.each([
  'send(found.addressFull)',
  'Listing.find().select("title addressFull")',
  'send(home.listing.title)',
  'const { postcode: where } = listing',
  'send({ ...home.listing })',
])('the check notices %s', (code) => {
  expect(privateReads(code)).toHaveLength(1)
})
