import type * as z from 'zod'
import { defineWords } from '../lang/defineWords'

const words = defineWords({
  required: 'This is required.',
  string: 'This must be text.',
  number: 'This must be a number.',
  int: 'This must be a whole number.',
  boolean: 'This must be true or false.',
  array: 'This must be a list.',
  object: 'This must be a JSON object.',
  oneOf: 'Choose one of: %{values}.',
  tooShort: 'Use at least %{limit} characters.',
  tooLong: 'Use at most %{limit} characters.',
  tooFew: 'Add at least %{limit}.',
  tooMany: 'Add at most %{limit}.',
  tooLow: 'This must be at least %{limit}.',
  tooHigh: 'This must be at most %{limit}.',
  invalid: 'This is not valid.',
})

const KINDS = ['string', 'number', 'int', 'boolean', 'array', 'object'] as const

/** Words a schema's complaint for the person who typed the value. Pass it to zod as `error`. */
export const plainError: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) {
    return words('required')
  }
  switch (issue.code) {
    case 'invalid_type':
      return words(KINDS.find((kind) => kind === issue.expected) ?? 'invalid')
    case 'invalid_value':
      return words('oneOf', { values: issue.values.join(', ') })
    case 'too_small':
      if (issue.origin === 'string') {
        return words(issue.minimum === 1 ? 'required' : 'tooShort', { limit: Number(issue.minimum) })
      }
      return words(issue.origin === 'array' ? 'tooFew' : 'tooLow', { limit: Number(issue.minimum) })
    case 'too_big':
      if (issue.origin === 'string') {
        return words('tooLong', { limit: Number(issue.maximum) })
      }
      return words(issue.origin === 'array' ? 'tooMany' : 'tooHigh', { limit: Number(issue.maximum) })
    default:
      return words('invalid')
  }
}

/** Each faulty field's path, with what is wrong there. */
export type FieldErrors = Record<string, string>

export type Checked<Value> = { ok: true, value: Value } | { ok: false, fields: FieldErrors }

const MOST_FIELDS_NAMED = 50

/** Reads input through its schema, the same way on a form and on the server. */
export const checkInput = <Schema extends z.ZodType>(schema: Schema, input: unknown): Checked<z.output<Schema>> => {
  const result = schema.safeParse(input, { error: plainError })
  if (result.success) {
    return { ok: true, value: result.data }
  }
  const fields: FieldErrors = {}
  for (const issue of result.error.issues.slice(0, MOST_FIELDS_NAMED)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message
  }
  return { ok: false, fields }
}
