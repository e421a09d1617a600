import { useEffect } from 'react'
import { PRODUCT_NAME } from '@latchkey/contract/product'

/** Names the tab. The title stays in the browser's history, so never give it an address. */
export const useTitle = (title?: string): void => useEffect(() => {
  document.title = title ? `${title} · ${PRODUCT_NAME}` : PRODUCT_NAME
}, [title])
