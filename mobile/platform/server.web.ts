import type { Platform } from '@latchkey/client/platform'

export const SERVER_ORIGIN = window.location.origin

export const LINK_ROOT: string | undefined = 'app'

/** The web build shares an origin with the website, and must not borrow its cookie. */
export const HTTP_OPTIONS: Platform['http'] = { adapter: 'fetch', withCredentials: false }
