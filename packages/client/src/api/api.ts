import type { AxiosRequestConfig } from 'axios'
import type { InputOf, OutputOf, ParamsOf } from '@latchkey/contract/routes/spec'
import { splitRoute } from '@latchkey/contract/routes/splitRoute'
import type { RouteKey, Routes } from '@latchkey/contract/routes/table'
import { common } from '../lang/common'
import { currentUserId, leaveSession } from '../session/session'
import { accessToken, refreshTokens } from '../session/tokens'
import { ApiError, toApiError } from './ApiError'
import { send } from './transport'

export type Reply<Key extends RouteKey> = OutputOf<Routes[Key], 'reply'>
export type Body<Key extends RouteKey> = InputOf<Routes[Key], 'body'>
export type Query<Key extends RouteKey> = InputOf<Routes[Key], 'query'>

type Options<Key extends RouteKey> = (unknown extends ParamsOf<Key> ? unknown : { params: ParamsOf<Key> })
  & (Body<Key> extends undefined ? unknown : { body: Body<Key> })
  & { query?: Query<Key>, signal?: AbortSignal, http?: AxiosRequestConfig }

interface AnyOptions { params?: Record<string, string>, body?: unknown, query?: unknown, signal?: AbortSignal, http?: AxiosRequestConfig }

const SESSION_GONE = ['signed_out', 'session_ended', 'account_closed']

const sendAsUser = async (request: AxiosRequestConfig): Promise<unknown> => {
  const attempt = (token = accessToken()): Promise<unknown> =>
    send({ ...request, headers: { ...request.headers, ...token && { Authorization: `Bearer ${token}` } } })
  try {
    return await attempt()
  } catch (error) {
    // The server does nothing with an expired token, so even a write can be sent again.
    if (toApiError(error).code === 'token_expired') {
      return attempt(await refreshTokens())
    }
    throw error
  }
}

const call = async (request: AxiosRequestConfig, retried: boolean = false): Promise<unknown> => {
  const sender = currentUserId()
  const reply = await sendAsUser(request).catch((error: ApiError) => {
    if (SESSION_GONE.includes(error.code) && sender && sender === currentUserId()) {
      leaveSession(error.code === 'account_closed' ? 'account_closed' : 'session_ended')
    }
    // A guest's stale cookie has just been cleared, so the same read now works.
    return SESSION_GONE.includes(error.code) && error.code !== 'signed_out' && !sender && !retried && request.method === 'GET' ? call(request, true) : Promise.reject(error)
  })
  // A late reply may hold an address, which the next user of this device must not get.
  if (sender && sender !== currentUserId() && reply) {
    throw new ApiError(401, { code: 'signed_out', message: common('signInNeeded') })
  }
  return reply
}

/** Calls a route of the table, typed from it: `api('GET /listings/:id', { params: { id } })`. It rejects with an `ApiError`. */
export const api = <Key extends RouteKey>(key: Key, ...[options]: object extends Options<Key> ? [Options<Key>?] : [Options<Key>]): Promise<Reply<Key>> => {
  const { params = {}, body, query, signal, http } = (options ?? {}) as AnyOptions
  const { method, path } = splitRoute(key)
  const url = path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''))
  return call({ method, url, params: query, data: body, signal, ...http }) as Promise<Reply<Key>>
}
