import * as z from 'zod'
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
  'GET /auth/session': { summary: 'Who is signed in, if anyone', access: 'public', reply: z.object({ user: userSchema.nullable() }) },
  'POST /auth/sign-out': { summary: 'Ends this session', access: 'account' },
} as const satisfies RouteTable
