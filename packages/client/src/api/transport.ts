import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios'
import axiosRetry, { exponentialDelay } from 'axios-retry'
import { isOnline } from '../device/online'
import { platform } from '../platform'
import { toApiError } from './ApiError'

const TIMEOUT_MS = 15_000
const SERVER_AWAY = [502, 503, 504]

const createHttp = (): AxiosInstance => {
  const instance = axios.create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true }, ...platform.http })
  // Only reads are retried: a write that got no answer may still have happened.
  axiosRetry(instance, {
    retries: 2,
    retryDelay: exponentialDelay,
    retryCondition: ({ config, code, response }) =>
      config?.method === 'get' && isOnline() && (code === 'ERR_NETWORK' || SERVER_AWAY.includes(response?.status ?? 0)),
  })
  return instance
}

let http: AxiosInstance | undefined

/** One request to the API, which knows nothing of sessions. */
export const send = async <Reply>(request: AxiosRequestConfig): Promise<Reply> => {
  http ??= createHttp()
  try {
    return (await http.request<Reply>({ baseURL: `${platform.origin}/api`, ...request })).data
  } catch (error) {
    throw toApiError(error)
  }
}
