import * as z from 'zod'
import { displayNameSchema, userSchema } from '../schemas/users'
import type { RouteTable } from './spec'

export const accountRoutes = {
  'GET /me': { summary: 'The signed-in user', access: 'account', reply: userSchema },
  'PATCH /me': {
    summary: 'Changes the name or notification preferences',
    access: 'member',
    body: z.object({ displayName: displayNameSchema, pushMessages: z.boolean(), emailMessages: z.boolean() }).partial(),
    reply: userSchema,
  },
} as const satisfies RouteTable
