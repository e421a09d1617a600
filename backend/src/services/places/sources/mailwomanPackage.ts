import { createRequire } from 'node:module'
import path from 'node:path'

/** Where @mailwoman/neural-weights-en-gb is installed, unless the operator has removed it. None of its code is ever run. */
export const findMailwoman = (): string | undefined => {
  try {
    return path.dirname(createRequire(import.meta.url).resolve('@mailwoman/neural-weights-en-gb/postcode-gb.bin'))
  } catch {
    return undefined
  }
}
