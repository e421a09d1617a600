import { cardPhotoUrl } from '@latchkey/contract/rules/photoSizes'
import { matchQueryOf } from '@latchkey/contract/rules/search'
import { parseSearchParams } from '@latchkey/contract/rules/searchPath'
import { searchQuerySchema } from '@latchkey/contract/schemas/search'
import { html } from '@/mail/markup'
import { findHomes } from './findHomes'

const firstPhotoOf = async (params: URLSearchParams): Promise<string | undefined> => {
  const terms = parseSearchParams(Object.fromEntries(params))
  const { items } = await findHomes(undefined, searchQuerySchema.parse({ ...matchQueryOf(terms), sort: terms.sort }))
  return items[0]?.photo?.url
}

/** The website's page for a list of results, told to fetch the first photo that a guest would see while its script is still on the way. */
export const withFirstResultPhoto = async (page: string, params: URLSearchParams): Promise<string> => {
  // A search that fails here fails again when the page makes it, and is explained there.
  const url = params.get('view') === 'map' ? undefined : await firstPhotoOf(params).catch(() => undefined)
  return url ? page.replace('</head>', () => html`<link rel="preload" as="image" href="${cardPhotoUrl(url)}" fetchpriority="high"></head>`.source) : page
}
