import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware'
import { platform } from '../platform'

/** Marks what outlives an expired session, for when the same person signs in again. */
const KEPT = 'kept.'

// The disk is read once at start, so that stores are ready before the first screen draws.
const mirror = new Map<string, string>()
const stores = new Map<string, { reload: () => void, reset: () => void }>()

// A full or forbidden disk only costs the offline copy, so the app carries on.
const ignore = (): void => undefined

const storage = {
  getItem: (key) => mirror.get(key) ?? null,
  setItem: (key, value) => {
    if (mirror.get(key) !== value) {
      mirror.set(key, value)
      platform.disk.write(key, value).catch(ignore)
    }
  },
  removeItem: (key) => {
    mirror.delete(key)
    platform.disk.remove(key).catch(ignore)
  },
} satisfies StateStorage

/**
 * A zustand store that survives the app being killed. It holds plain data, and is wiped when its user signs out or closes the account.
 * `keepOnExpiry` is for unsent work: that outlives an expired session, unless someone else signs in.
 */
export const createDeviceStore = <State extends object>(name: string, initial: State, { keepOnExpiry = false } = {}): UseBoundStore<StoreApi<State>> => {
  const key = keepOnExpiry ? KEPT + name : name
  const store = create<State>()(persist(() => initial, {
    name: key,
    storage: createJSONStorage(() => storage),
    merge: (stored) => ({ ...initial, ...stored as Partial<State> }),
  }))
  stores.set(key, { reload: () => void store.persist.rehydrate(), reset: () => store.setState(initial, true) })
  return store
}

/** Reads the disk into every store: at start, and when another tab has written. */
export const loadDevice = async (): Promise<void> => {
  const stored = await platform.disk.readAll().catch((): Record<string, string> => ({}))
  for (const key of new Set([...mirror.keys(), ...Object.keys(stored)])) {
    const value = stored[key]
    if (mirror.get(key) !== value) {
      void (value === undefined ? mirror.delete(key) : mirror.set(key, value))
      stores.get(key)?.reload()
    }
  }
}

/** Empties the stores, those of screens that have not been loaded included. */
export const wipeDevice = ({ sparingKept = false } = {}): void => {
  for (const key of new Set([...mirror.keys(), ...stores.keys()])) {
    if (!sparingKept || !key.startsWith(KEPT)) {
      stores.get(key)?.reset()
      storage.removeItem(key)
    }
  }
}
