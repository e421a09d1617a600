import * as z from 'zod'

export const mapNameSchema = z.object({
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  lettering: z.enum(['city', 'town', 'area', 'station']),
  order: z.int().describe('Where two names want the same room, the lower has it'),
})

export type MapName = z.infer<typeof mapNameSchema>
