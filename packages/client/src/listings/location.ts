import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { roundPoint, type Point } from '@latchkey/contract/rules/geometry'
import type { PostcodeLocation } from '@latchkey/contract/schemas/listingDesk'
import { api } from '../api/api'
import { queryClient } from '../cache/queryClient'

/** A postcode with its case and spacing set aside. */
export const barePostcode = (typed: string): string => typed.replace(/[^a-z\d]/gi, '').toUpperCase()

/** A postcode is looked up only once it has its ending, so that half of one is never called wrong. */
const COMPLETE = /^.{2,4}[\dO][A-Z]{2}$/

/** An address as it is on an envelope, parted from the postcode at its end. */
export const splitAddress = (typed: string): { addressFull: string, postcode: string } | undefined => {
  const [, addressFull, postcode] = /^(.*[^\s,])[\s,]+([a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2})[\s.]*$/i.exec(typed) ?? []
  return addressFull && postcode ? { addressFull, postcode: postcode.toUpperCase() } : undefined
}

const keyOf = (postcode: string, pin?: Point): unknown[] => ['postcode', barePostcode(postcode), pin]

/** Where a typed postcode is, and the area's name at the pin. Only the pin's rounded point is sent. */
export const usePostcodeLocation = (postcode: string, exactPin?: Point | null): UseQueryResult<PostcodeLocation> => {
  const pin = exactPin ? roundPoint(exactPin) : undefined
  return useQuery({
    queryKey: keyOf(postcode, pin),
    queryFn: ({ signal }) => api('POST /listings/locate', { body: { postcode, pin }, signal }),
    enabled: COMPLETE.test(barePostcode(postcode)),
    staleTime: Infinity,
  })
}

/** Where a postcode is, if it has been looked up already. */
export const knownLocation = (postcode: string): PostcodeLocation | undefined => queryClient.getQueryData(keyOf(postcode))
