import { nanoid } from 'nanoid'
import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { formatFileSize, listingFaults } from '@latchkey/contract/lang/listingFaults'
import type { Photo } from '@latchkey/contract/schemas/listingViews'
import { api } from '../api/api'
import { toApiError } from '../api/ApiError'
import { reasonOf } from './reasonOf'

/** A chosen file that is not on the form yet. */
export interface Upload {
  key: string
  file: File
  /** Set once it is known to be within the server's limit. */
  fits?: boolean
  /** Set once it has started. */
  sending?: AbortController
  percent: number
  photo?: Photo
  fault?: string
  /** The fault is in the file itself, so another try would not help. */
  refused?: boolean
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

const isReady = ({ fits, photo, fault }: Upload): boolean => Boolean(fits) && !photo && !fault

const failure = (error: unknown): Partial<Upload> => ({ fault: reasonOf(error), refused: [400, 413].includes(toApiError(error).status) })

const weigh = ({ size }: File, limit: number): Partial<Upload> =>
  size > limit ? { fault: listingFaults('photoTooLarge', { size: formatFileSize(limit) }), refused: true } : { fits: true }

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
    for (const { key, file } of useUploads.getState().filter(isReady).slice(0, AT_ONCE).filter(({ sending }) => !sending)) {
      const sending = new AbortController()
      change(key, { sending })
      void sendPhoto(file, sending.signal, (percent) => change(key, { percent }))
        .then((photo) => change(key, { photo }), (error: unknown) => change(key, failure(error)))
        .then(advance)
    }
  }

  /** The limit is asked for each time, since an operator can change it while a form is open. */
  const admit = (uploads: Upload[]): void => void api('GET /site').then(
    ({ maxPhotoBytes }) => uploads.forEach(({ key, file }) => change(key, weigh(file, maxPhotoBytes))),
    (error: unknown) => uploads.forEach(({ key }) => change(key, failure(error))),
  ).then(advance)

  return {
    useUploads,
    add: (files) => {
      const added = files.map((file) => ({ key: nanoid(), file, percent: 0 }))
      replace((uploads) => [...uploads, ...added])
      admit(added)
    },
    retry: (key) => {
      change(key, { fits: false, sending: undefined, percent: 0, fault: undefined })
      admit(useUploads.getState().filter((upload) => upload.key === key))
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
