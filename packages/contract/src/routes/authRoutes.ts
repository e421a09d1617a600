import * as z from 'zod'
import { idSchema } from '../schemas/common'
import { codeSchema, emailSchema, signedInSchema, userSchema } from '../schemas/users'
import type { RouteTable } from './spec'

export const authRoutes = {
  'POST /auth/code': { summary: 'Emails a sign-in code', access: 'public', body: z.object({ email: emailSchema }) },
  'POST /auth/verify': {
    summary: 'Signs in with a code, making the account if there is none',
    access: 'public',
    body: z.object({ email: emailSchema, code: codeSchema, existingOnly: z.boolean().optional(), cookie: z.boolean().optional() }),
    reply: signedInSchema,
  },
  'POST /auth/refresh': { summary: 'Swaps a refresh token for new tokens', access: 'public', body: z.object({ refreshToken: z.string().max(1_000) }), reply: signedInSchema },
  'GET /auth/session': {
    summary: 'Who is signed in. If nobody is, whether the account that this device last used has closed',
    access: 'public',
    query: z.object({ lastUserId: idSchema.optional() }),
    reply: z.object({ user: userSchema.nullable(), closed: z.literal(true).optional() }),
  },
  'POST /auth/sign-out': { summary: 'Ends this session', access: 'account' },
} as const satisfies RouteTable
