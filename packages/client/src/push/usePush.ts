import { useQuery } from '@tanstack/react-query'
import { useCallback } from 'react'
import { api } from '../api/api'
import { useUser } from '../session/session'
import type { PushGateway } from './pushGateway'

export type PushPermission = 'granted' | 'denied' | 'unasked'

export interface PushDevice {
  gateway: PushGateway
  /** How things stand, without asking the user. */
  permission: () => Promise<PushPermission>
}

export interface Push {
  /** Undefined until it is known, and for anyone who has turned push off in their account. */
  permission?: PushPermission
  ask: () => void
}

/** Follows the system's permission, which may change in its settings, and registers the device while it is granted. */
export const usePush = ({ gateway, permission: readPermission }: PushDevice): Push => {
  const user = useUser()
  const wanted = user?.status === 'active' && user.pushMessages
  const { data: permission, refetch } = useQuery({ queryKey: ['pushPermission'], queryFn: readPermission, enabled: wanted, networkMode: 'always', staleTime: 0 })
  // A query, so that it happens once for each sign-in, waits for a connection, and is tried again after a failure.
  useQuery({
    queryKey: ['pushToken', user?.id],
    queryFn: async () => api('PUT /me/push-token', { body: { token: await gateway.getToken() } }).then(() => true),
    enabled: wanted && permission === 'granted',
    staleTime: Infinity,
  })
  return { permission: wanted ? permission : undefined, ask: useCallback(() => void gateway.requestPermission().finally(refetch), [gateway, refetch]) }
}
