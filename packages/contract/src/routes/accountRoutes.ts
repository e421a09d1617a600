import * as z from 'zod'
import { closureSchema, deviceSchema } from '../schemas/account'
import { pageOf, pageQuerySchema } from '../schemas/common'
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
  'GET /me/sessions': { summary: 'The devices signed in, newest first', access: 'member', query: pageQuerySchema, reply: pageOf(deviceSchema) },
  'DELETE /me/sessions/:id': { summary: 'Signs one device out', access: 'member' },
  'GET /me/export': { summary: 'All of the caller\'s data, as one download', access: 'account', media: 'application/json' },
  'GET /account/closure': { summary: 'Counts of what closing would remove', access: 'account', reply: closureSchema },
  'DELETE /account': { summary: 'Closes the account, everywhere and for good', access: 'account' },
} as const satisfies RouteTable
