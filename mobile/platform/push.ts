import { createLocalPushGateway } from '@latchkey/client/push/pushGateway'
import type { PushDevice } from '@latchkey/client/push/usePush'
import { askPermission, readPermission } from './notifications'

export const localGateway = createLocalPushGateway(askPermission)

/** A push vendor's gateway would go here. */
export const pushDevice: PushDevice = { gateway: localGateway, permission: readPermission }
