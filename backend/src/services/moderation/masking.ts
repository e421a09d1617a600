import { findAnyAddress, maskerFor } from '@latchkey/masking/anyAddress'
import type { HomeAddress } from '@latchkey/masking/masker'
import { hideSpans } from '@latchkey/masking/spans'

/**
 * Hides a home's address in what people wrote to each other or to us, and anything else shaped like one: the address may
 * since have been corrected, or erased when its owner left, and people mention other homes.
 */
export const maskForModerators = (texts: string[], home: Partial<HomeAddress> | undefined): string[] =>
  maskerFor(home).maskTogether(texts).map((text) => hideSpans(text, findAnyAddress(text, !home?.addressFull)))
