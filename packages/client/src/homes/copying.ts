import { homePath } from '@latchkey/contract/product'
import { useSite } from '../api/useSite'
import { platform } from '../platform'
import { addressWords } from './words'

export interface FullAddress { addressFull: string, postcode: string }

const squeezed = (text: string): string => text.replace(/\s/g, '').toUpperCase()

/** The address on one line. Some landlords type the postcode in it as well, and it is not given twice. */
export const addressLine = ({ addressFull, postcode }: FullAddress): string =>
  squeezed(addressFull).includes(squeezed(postcode)) ? addressFull : `${addressFull}, ${postcode}`

/** Runs a platform's own copying, and says how it went. */
export const copyAndTell = async (copy: () => Promise<unknown>, success: string): Promise<void> => {
  try {
    await copy()
    platform.notify(success, 'success')
  } catch {
    platform.notify(addressWords('copyFailed'), 'error')
  }
}

/** A home's public page. It is the same link whoever shares it. */
export const useShareLink = (id: string): string => (useSite()?.publicUrl ?? platform.origin) + homePath(id)
