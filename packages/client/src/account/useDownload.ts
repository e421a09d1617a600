import { useMutation } from '@tanstack/react-query'
import type { AxiosRequestConfig } from 'axios'
import { exportFileName } from '@latchkey/contract/rules/exportName'
import { api } from '../api/api'
import { ApiError } from '../api/ApiError'
import { accountWords } from './words'

/** Hands a JSON file to the user, in the way of their device. */
export type SaveFile = (name: string, json: string) => Promise<void>

const AS_WRITTEN: AxiosRequestConfig = {
  timeout: 5 * 60_000,
  responseType: 'text',
  // The file is kept as the server laid it out. Only a refusal of ours is parsed.
  transformResponse: (text: string, headers, status) => status !== 200 && String(headers['content-type']).includes('json') ? JSON.parse(text) : text,
}

export interface Download { busy: boolean, error?: string, start: () => void }

export const useDownload = (saveFile: SaveFile): Download => {
  const { isPending, error, mutate } = useMutation({
    mutationFn: async () => saveFile(exportFileName(), String(await api('GET /me/export', { http: AS_WRITTEN }))),
  })
  const cause = error instanceof ApiError ? error.message : accountWords('notStored')
  return { busy: isPending, error: error ? accountWords('notDownloaded', { cause }) : undefined, start: () => mutate() }
}
