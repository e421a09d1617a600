import { nanoid } from 'nanoid'
import { create, type StoreApi, type UseBoundStore } from 'zustand'
import type { Photo } from '@latchkey/contract/schemas/listingViews'
import { api } from '../api/api'
import { reasonOf } from './reasonOf'

/** A chosen file that is not on the form yet. */
export interface Upload {
  key: string
  file: File
  /** Set once it has started. */
  sending?: AbortController
  percent: number
  photo?: Photo
  fault?: string
}

export interface Uploader {
  useUploads: UseBoundStore<StoreApi<Upload[]>>
  add: (files: File[]) => void
  retry: (key: string) => void
  remove: (key: string) => void
  removeAll: () => void
}

const AT_ONCE = 3
/** Enough for the largest photo on a poor connection. */
const TIMEOUT_MS = 10 * 60_000

const sendPhoto = (file: File, signal: AbortSignal, onProgress: (percent: number) => void): Promise<Photo> => {
  const data = new FormData()
  // The file's own name may be the address.
  data.append('photo', file, 'photo')
  return api('POST /photos', { signal, http: { data, timeout: TIMEOUT_MS, onUploadProgress: ({ progress = 0 }) => onProgress(progress * 100) } })
}

const isUnfinished = ({ photo, fault }: Upload): boolean => !photo && !fault

/** Uploads photos a few at a time, and hands each over in the order that they were chosen. */
export const createUploader = (onUploaded: (photo: Photo) => void): Uploader => {
  const useUploads = create<Upload[]>(() => [])
  const replace = (next: (uploads: Upload[]) => Upload[]): void => useUploads.setState(next, true)
  const change = (key: string, changes: Partial<Upload>): void => replace((uploads) => uploads.map((upload) => upload.key === key ? { ...upload, ...changes } : upload))
  const drop = (key: string): void => replace((uploads) => uploads.filter((upload) => upload.key !== key))

  const advance = (): void => {
    for (const { key, photo, fault } of useUploads.getState()) {
      if (photo) {
        drop(key)
        onUploaded(photo)
      } else if (!fault) {
        break
      }
    }
    for (const { key, file } of useUploads.getState().filter(isUnfinished).slice(0, AT_ONCE).filter(({ sending }) => !sending)) {
      const sending = new AbortController()
      change(key, { sending })
      void sendPhoto(file, sending.signal, (percent) => change(key, { percent }))
        .then((photo) => change(key, { photo }), (error: unknown) => change(key, { fault: reasonOf(error) }))
        .then(advance)
    }
  }

  return {
    useUploads,
    add: (files) => {
      replace((uploads) => [...uploads, ...files.map((file) => ({ key: nanoid(), file, percent: 0 }))])
      advance()
    },
    retry: (key) => {
      change(key, { sending: undefined, percent: 0, fault: undefined })
      advance()
    },
    remove: (key) => {
      useUploads.getState().find((upload) => upload.key === key)?.sending?.abort()
      drop(key)
      advance()
    },
    removeAll: () => {
      useUploads.getState().forEach(({ sending }) => sending?.abort())
      replace(() => [])
    },
  }
}
