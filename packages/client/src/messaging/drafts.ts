import { createDeviceStore } from '../device/deviceStore'

/** A form as typed so far. A field that was not touched is absent. */
export type Draft = Partial<Record<string, string>>

const MOST_DRAFTS = 50
const UNTOUCHED: Draft = {}

const useDrafts = createDeviceStore<{ drafts: [name: string, draft: Draft][] }>('drafts', { drafts: [] }, { keepOnExpiry: true })

const find = (drafts: [string, Draft][], name: string): Draft => drafts.find(([other]) => other === name)?.[1] ?? UNTOUCHED

/** Typing that survives leaving the screen, a reload and the app being killed. */
export const useDraft = (name: string): Draft => useDrafts(({ drafts }) => find(drafts, name))

export const draftCount = (): number => useDrafts.getState().drafts.length

/** Changes some fields of a draft, or with `null` forgets it. */
export const editDraft = (name: string, changes: Draft | null): void => useDrafts.setState(({ drafts }) => {
  const others = drafts.filter(([other]) => other !== name)
  return { drafts: changes ? [...others.slice(1 - MOST_DRAFTS), [name, { ...find(drafts, name), ...changes }]] : others }
})
