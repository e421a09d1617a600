import type { CreateAxiosDefaults } from 'axios'

export interface Tokens { accessToken: string, refreshToken: string }

/** Somewhere that outlives the app: AsyncStorage on a phone, localStorage in a browser. */
export interface Disk {
  readAll: () => Promise<Record<string, string>>
  write: (key: string, value: string) => Promise<void>
  remove: (key: string) => Promise<void>
}

/** All that differs between the app, the website and the back office. */
export interface Platform {
  /** The server's address, with no path. */
  origin: string
  disk: Disk
  /** Where tokens are kept. With none, the session is a cookie. */
  vault?: { read: () => Promise<Tokens | null>, write: (tokens: Tokens | null) => Promise<void> }
  http?: CreateAxiosDefaults
  /** Shows a passing message. */
  notify: (message: string, tone: 'success' | 'error' | 'info') => void
}

/** The platform in use, once `startClient` has run. */
export let platform: Platform

export const setPlatform = (given: Platform): void => {
  platform = given
}
