import { PRODUCT_NAME } from '@latchkey/contract/product'
import { publicUrl } from '@/config/settings'
import { accountWords } from '@/lang/account'
import type { Caller } from '@/services/accounts/caller'
import { callerOf } from '@/services/accounts/sessions'
import { RULES } from './rules'

const indented = (value: unknown, indent: string): string => JSON.stringify(value, null, 2).replaceAll('\n', `\n${indent}`)

const listText = async function* (batches: AsyncIterable<object[]>): AsyncGenerator<string> {
  let started = false
  for await (const batch of batches) {
    if (batch.length > 0) {
      yield `${started ? ',' : '['}${batch.map((item) => `\n    ${indented(item, '    ')}`).join(',')}`
      started = true
    }
  }
  yield started ? '\n  ]' : '[]'
}

/** Everything that a user may see of their own data, as indented JSON. It is read no faster than it is downloaded. */
export const exportData = async function* (caller: Caller): AsyncGenerator<string> {
  const about = accountWords('exportAbout', { product: PRODUCT_NAME, site: publicUrl() })
  yield `{\n  "about": ${JSON.stringify(about)},\n  "exportedAt": ${JSON.stringify(new Date())}`
  for (const [name, sectionOf] of RULES.flatMap((rule) => Object.entries(rule.exports ?? {}))) {
    const section = sectionOf(caller)
    yield `,\n  "${name}": `
    yield* Symbol.asyncIterator in section ? listText(section) : [indented(section, '  ')]
  }
  // If the account closed meanwhile, parts may be missing, and a broken download is better than one that looks whole.
  await callerOf({ userId: String(caller.user._id), sessionId: String(caller.session._id) })
  yield '\n}\n'
}
