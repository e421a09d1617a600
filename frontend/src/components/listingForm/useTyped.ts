import { useWatch, type Path, type PathValue } from 'react-hook-form'
import type { TypedListing } from '@latchkey/client/listings/form'
import { usePostcodeLocation } from '@latchkey/client/listings/location'
import type { Nation } from '@latchkey/contract/choices'

export type FieldName = Path<TypedListing>

/** One field of the listing form, as it is typed. */
export const useTyped = <Name extends FieldName>(name: Name): PathValue<TypedListing, Name> => useWatch<TypedListing, Name>({ name })

/** The nation whose rules apply, once the postcode is known. */
export const useNation = (): Nation | undefined => {
  const location = usePostcodeLocation(useTyped('postcode'))
  return useTyped('nation') || location.data?.nation
}
