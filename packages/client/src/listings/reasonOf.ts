import { toApiError } from '../api/ApiError'

/** Why a call failed, without the field's path that the server puts first for programs. */
export const reasonOf = (error: unknown): string => {
  const { fields, message } = toApiError(error)
  return Object.values(fields)[0] ?? message
}
