import { send } from '../api/transport'
import { platform, type Tokens } from '../platform'

let tokens: Tokens | null = null
let refreshing: Promise<string | undefined> | undefined

/** Undefined for a guest, and where the session is a cookie. */
export const accessToken = (): string | undefined => tokens?.accessToken

export const loadTokens = async (): Promise<void> => {
  tokens = await platform.vault?.read() ?? null
}

export const keepTokens = async (given: Partial<Tokens> | null): Promise<void> => {
  tokens = given?.accessToken && given.refreshToken ? { accessToken: given.accessToken, refreshToken: given.refreshToken } : null
  await platform.vault?.write(tokens)
}

const refresh = async (): Promise<string | undefined> => {
  // Another tab may have moved on, and an old refresh token would end the session.
  await loadTokens()
  const before = tokens
  if (before) {
    const fresh = await send<Tokens>({ method: 'POST', url: '/auth/refresh', data: { refreshToken: before.refreshToken } })
    if (tokens === before) {
      await keepTokens(fresh)
    }
  }
  return accessToken()
}

/** Gets a new access token. Calls that overlap share one request. */
export const refreshTokens = (): Promise<string | undefined> => refreshing ??= refresh().finally(() => {
  refreshing = undefined
})
