// Bad inputs, worked out from a route's own schema and one input that it accepts.
import * as z from 'zod'

const LONG_TEXT = 'x'.repeat(12_000)

/** A value of each JSON type. The object is what an attempt at a MongoDB operator looks like. */
const OF_TYPE = { string: 'text', number: 1.5, boolean: true, array: [[]], object: { $ne: null } }

/** Values of the right type that parsers and databases are known to choke on. Each may be taken or refused. */
const AWKWARD = {
  string: ['', '$where(*[\\\0\uD800', '__proto__', 'f'.repeat(24)],
  number: [-1, 0, 1e308, 2 ** 53 - 1],
}

const branchesOf = (schema) => (schema.anyOf ?? schema.oneOf ?? [schema]).filter(({ type }) => type !== 'null')

const typesOf = (schema) => branchesOf(schema).flatMap(({ type }) => type ?? Object.keys(OF_TYPE)).map((type) => type === 'integer' ? 'number' : type)

/** Each way to spoil one value, as `{ value, why, field, mayPass }`, where `field` is the path that the refusal must name. */
const spoil = (schema, value, field) => {
  const types = typesOf(schema)
  const [{ properties = {}, required = [], items, maxItems, maxLength, maximum }] = branchesOf(schema)
  const within = (path, inner, current, rebuild) => spoil(inner, current, [...field, path]).map((bad) => ({ ...bad, value: rebuild(bad.value) }))
  return [
    ...Object.entries(OF_TYPE).filter(([type]) => !types.includes(type)).map(([type, wrong]) => ({ value: wrong, why: `a wrong type, ${type}`, field })),
    ...types.length === 1 ? (AWKWARD[types[0]] ?? []).map((odd) => ({ value: odd, why: JSON.stringify(odd), field, mayPass: true })) : [],
    ...types.includes('string') ? [{ value: maxLength ? 'x'.repeat(maxLength + 1) : LONG_TEXT, why: 'too long', field }] : [],
    ...maximum === undefined ? [] : [{ value: maximum + 1, why: 'too high', field }],
    ...items ? [{ value: Array.from({ length: (maxItems ?? 1_000) + 1 }, (_item, index) => items.type === 'string' ? `${index}` : {}), why: 'too many', field }] : [],
    ...items ? within(0, items, value?.[0], (item) => [item]) : [],
    ...required.map((name) => ({ value: { ...value, [name]: undefined }, why: 'missing', field: [...field, name] })),
    ...Object.entries(properties).flatMap(([name, inner]) => within(name, inner, value?.[name], (part) => ({ ...value, [name]: part }))),
  ]
}

const describeInput = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })

export const badBodies = (schema, body) => spoil(describeInput(schema), body, []).map((bad) => ({ ...bad, change: { body: JSON.stringify(bad.value) } }))

/** A query holds only text, so its wrong type is a name given twice, and other values may read as anything. */
export const badQueries = (schema, query) => {
  const { properties, required = [] } = describeInput(schema)
  const withValue = (name, value, why, mayPass = false) => ({ change: { query: { ...query, [name]: value } }, why, field: [name], mayPass })
  return [
    ...required.map((name) => withValue(name, undefined, 'missing')),
    ...Object.keys(properties).flatMap((name) => [
      withValue(name, ['1', '2'], 'given twice'),
      withValue(name, LONG_TEXT, 'too long'),
      ...['text', 'NaN', '-1', '1e999', '{"$ne":null}', 'W10', ...AWKWARD.string.map((odd) => odd.toWellFormed())].map((odd) => withValue(name, odd, JSON.stringify(odd), true)),
    ]),
  ]
}
