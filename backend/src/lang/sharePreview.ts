import { defineWords } from '@latchkey/contract/lang/defineWords'

export const previewWords = defineWords({
  pageTitle: '%{title} · %{product}',
  toRent: '%{rent} in %{area}. Rent direct, with no fees.',
  gone: '%{label}. This home was in %{area}.',
})
