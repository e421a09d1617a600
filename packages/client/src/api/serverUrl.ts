import { platform } from '../platform'

/** A path on the server, such as a photo's, as an address that a phone can load. */
export const serverUrl = (path: string): string => platform.origin + path
