import * as z from 'zod'
import { LIMITS } from '../limits'
import { trimText } from '../rules/blankText'

export const ID_PATTERN = /^[0-9a-f]{24}$/

export const idSchema = z.string().regex(ID_PATTERN, 'This is not an id.')

/** A time in a reply. Services hand over a Date, and the wire carries ISO 8601. */
export const timeSchema = z.date().transform((date) => date.toISOString()).pipe(z.string().meta({ format: 'date-time' }))

export const daySchema = z.iso.date('Enter a date as YYYY-MM-DD.')

/** One line of a user's text: line breaks, tabs and runs of spaces become one space. */
export const line = (min: number, max: number): z.ZodString =>
  z.string().overwrite((text) => trimText(text.replace(/[\s\p{Cc}]+/gu, ' '))).min(min).max(max)

/** A user's text that may run to several lines. */
export const prose = (min: number, max: number): z.ZodString =>
  z.string().overwrite((text) => trimText(text.replace(/\r\n?/g, '\n'))).min(min).max(max)

/** A number in a query string, where a blank is an error and not zero. */
export const queryNumber = <Schema extends z.ZodType<number, number>>(schema: Schema): z.ZodType<z.output<Schema>, number> =>
  z.preprocess((value: unknown) => typeof value === 'string' && value.trim() !== '' ? Number(value) : value, schema) as z.ZodType<z.output<Schema>, number>

export const cursorSchema = z.string().min(1).max(200)

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: queryNumber(z.int().min(1).max(LIMITS.maxPageSize)).default(LIMITS.pageSize),
})
export type PageQuery = z.output<typeof pageQuerySchema>

export interface Page<Item> { items: Item[], nextCursor: string | null }

export const pageOf = <Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item>, nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() })

export const pointSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })

export const boundsSchema = z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() })

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  retryAfterSeconds: z.number().optional(),
})
export type ErrorBody = z.output<typeof errorSchema>
