import type { messagingRoutes } from '@latchkey/contract/routes/messagingRoutes'
import { networkKeyOf } from '@/middlewares/network'
import type { Controller } from '@/routes/controller'
import { listConversations, viewConversation } from '@/services/messaging/conversations'
import { sendEnquiry } from '@/services/messaging/enquiries'
import { registerPushToken } from '@/services/messaging/pushTokens'
import { sendMessage } from '@/services/messaging/sending'
import { listMessages } from '@/services/messaging/thread'
import { markRead, totalUnread } from '@/services/messaging/unread'

export const messagingController: Controller<typeof messagingRoutes> = {
  'POST /conversations': ({ caller, body, request }) => sendEnquiry(caller.user, body, networkKeyOf(request)),
  'GET /conversations': ({ caller, query }) => listConversations(caller.user, query),
  'GET /conversations/:id': ({ caller, params }) => viewConversation(caller.user, params.id),
  'GET /conversations/:id/messages': ({ caller, params, query }) => listMessages(caller.user._id, params.id, query),
  'POST /conversations/:id/messages': ({ caller, params, body }) => sendMessage(caller.user._id, params.id, body),
  'POST /conversations/:id/read': ({ caller, params, query }) => markRead(caller.user._id, params.id, query.upTo),
  'GET /me/unread': async ({ caller }) => ({ total: await totalUnread(caller.user._id) }),
  'PUT /me/push-token': ({ caller, body }) => registerPushToken(caller, body.token),
}
