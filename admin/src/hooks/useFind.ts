import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useNavigate } from 'react-router'
import { api } from '@latchkey/client/api/api'
import { ApiError, toApiError } from '@latchkey/client/api/ApiError'
import { words } from '@/lang/words'

const ID = /\b[0-9a-f]{24}\b/

const pathFor = async (typed: string): Promise<string> => {
  if (typed.includes('@')) {
    return `/accounts/${(await api('POST /admin/accounts/find', { body: { email: typed } })).ref}`
  }
  const id = ID.exec(typed.toLowerCase())?.[0]
  if (!id) {
    throw new ApiError(400, { code: 'bad_input', message: words('findUnread') })
  }
  try {
    return `/listings/${(await api('GET /admin/listings/:id', { params: { id } })).listing.id}`
  } catch (error) {
    if (toApiError(error).status !== 404 || typed.includes('/homes/')) {
      throw error
    }
    return `/accounts/${(await api('GET /admin/accounts/:ref', { params: { ref: id } })).ref}`
  }
}

/** Opens the person or listing that an email, a link or an id stands for. */
export const useFind = (): UseMutationResult<string, Error, string> => {
  const navigate = useNavigate()
  return useMutation({ mutationFn: pathFor, onSuccess: (path) => navigate(path) })
}
