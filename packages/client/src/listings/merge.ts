// Brings what was saved elsewhere into a form, without losing either side's changes.
import { MATERIAL_FIELDS, type MaterialField } from '@latchkey/contract/choices'
import { roundPoint } from '@latchkey/contract/rules/geometry'
import type { TypedListing } from './form'
import { barePostcode } from './location'
import { parseMoney } from './money'

type Place = Pick<TypedListing, 'postcode' | 'pin' | 'nation'>

/** A form in the pieces that can change apart. A pin and a nation mean nothing without their postcode. */
export type Parts = Omit<TypedListing, keyof Place | 'material'> & TypedListing['material'] & { place: Place }
export type Part = keyof Parts

const LISTS = ['photos', 'questions', 'features', 'inclusions'] as const
type ListPart = typeof LISTS[number]
type Item = Parts[ListPart][number]

/** A form, and the saved listing that each part of it was changed from. */
export interface Edit { base: TypedListing, typed: TypedListing }

/** Lists can keep what both sides added. */
export type Side = 'both' | 'typed' | 'saved'
export type Choices = Partial<Record<Part, Side>>

/** A part that both sides changed, and the form as each choice would leave it. The first is the suggested one. */
export interface Clash { part: Part, options: { side: Side, parts: Parts }[] }

export const isMaterial = (part: string): part is MaterialField => MATERIAL_FIELDS.some((field) => field === part)

const toParts = ({ postcode, pin, nation, material, ...rest }: TypedListing): Parts => ({ ...rest, ...material, place: { postcode, pin, nation } })

const fromParts = ({ place, ...rest }: Parts): TypedListing => {
  const entries = Object.entries(rest)
  return { ...Object.fromEntries(entries.filter(([part]) => !isMaterial(part))), ...place, material: Object.fromEntries(entries.filter(([part]) => isMaterial(part))) } as TypedListing
}

const itemKey = (item: Item): string => typeof item === 'string'
  ? item.trim()
  : 'url' in item ? item.url : JSON.stringify([item.text.trim(), item.kind, item.kind === 'choice' && item.options.trim(), item.required])

/** The same for two spellings that the server would store alike, so that a save whose reply was lost does not clash with itself. */
const meaningOf = (parts: Parts, part: Part): string => {
  const value = parts[part]
  if (Array.isArray(value)) {
    return JSON.stringify(value.map(itemKey))
  }
  if (typeof value === 'object') {
    return JSON.stringify([barePostcode(value.postcode), value.pin && roundPoint(value.pin), value.nation])
  }
  const pence = part === 'rentPcm' || part === 'deposit' ? parseMoney(parts[part]) : undefined
  return pence === undefined ? JSON.stringify(String(value).trim()) : String(pence)
}

const differences = (one: Parts, other: Parts): Part[] => (Object.keys(one) as Part[]).filter((part) => meaningOf(one, part) !== meaningOf(other, part))

const taking = (into: Parts, from: Parts, parts: Part[]): Parts => ({ ...into, ...Object.fromEntries(parts.map((part) => [part, from[part]])) })

/** Parts that were saved elsewhere since the base, and differ from what is typed. */
const overtaken = (base: Parts, typed: Parts, saved: Parts): Part[] => {
  const moved = differences(base, saved)
  return differences(typed, saved).filter((part) => moved.includes(part))
}

export const hasChanges = ({ base, typed }: Edit): boolean => differences(toParts(base), toParts(typed)).length > 0

/** Takes in each saved part that was not changed here. A part that both changed keeps its old base, which marks it as a clash. */
export const catchUp = (edit: Edit, latest: TypedListing): Edit => {
  const [base, typed, saved] = [toParts(edit.base), toParts(edit.typed), toParts(latest)]
  const changedHere = differences(base, typed)
  const behind = overtaken(base, typed, saved)
  return {
    base: fromParts(taking(saved, base, behind.filter((part) => changedHere.includes(part)))),
    typed: fromParts(taking(typed, saved, behind.filter((part) => !changedHere.includes(part)))),
  }
}

/** The typed list in its own order, less what was removed elsewhere, and then what was added there. */
const combine = (base: Item[], typed: Item[], saved: Item[]): Item[] => {
  const has = (list: Item[], item: Item): boolean => list.some((other) => itemKey(other) === itemKey(item))
  return [...typed.filter((item) => has(saved, item) || !has(base, item)), ...saved.filter((item) => !has(typed, item) && !has(base, item))]
}

/** What the landlord must decide before a form that has caught up can be saved. */
export const clashesOf = (edit: Edit, latest: TypedListing): Clash[] => {
  const [base, typed, saved] = [toParts(edit.base), toParts(edit.typed), toParts(latest)]
  return overtaken(base, typed, saved).map((part) => {
    const list = LISTS.find((name) => name === part)
    const both = list ? [{ side: 'both' as const, parts: { ...typed, [list]: combine(base[list], typed[list], saved[list]) } }] : []
    return { part, options: [...both, { side: 'typed', parts: typed }, { side: 'saved', parts: saved }] }
  })
}

/** Ends every clash, each as chosen or else as suggested. */
export const settle = (edit: Edit, latest: TypedListing, choices: Choices): Edit => ({
  base: latest,
  typed: fromParts(clashesOf(edit, latest).reduce((settled, { part, options }) => {
    const chosen = options.find(({ side }) => side === choices[part]) ?? options[0]
    return taking(settled, chosen?.parts ?? settled, [part])
  }, toParts(edit.typed))),
})
