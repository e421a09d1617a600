import { ukToday } from '../lang/format'
import { PRODUCT_NAME } from '../product'

/** What the download of a user's data is saved as. */
export const exportFileName = (): string => `${PRODUCT_NAME.toLowerCase()}-data-${ukToday()}.json`
