import type { ComponentType } from 'react'

/** A route's `lazy`, from a module whose default export is the page. */
export const lazyPage = (load: () => Promise<{ default: ComponentType }>) => async (): Promise<{ Component: ComponentType }> => ({ Component: (await load()).default })
