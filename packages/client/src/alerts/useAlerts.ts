import { queryOptions, useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query'
import type { Alert, AlertChanges } from '@latchkey/contract/schemas/alerts'
import { api } from '../api/api'
import { messageOf, toApiError } from '../api/ApiError'
import { KEEP_OFFLINE, queryClient } from '../cache/queryClient'
import { platform } from '../platform'
import { useUser } from '../session/session'

const queryKey = ['alerts']
const alertsQuery = queryOptions({ queryKey, queryFn: async ({ signal }) => (await api('GET /alerts', { signal })).items, ...KEEP_OFFLINE })

export const useAlerts = (): UseQueryResult<Alert[]> => useQuery({ ...alertsQuery, enabled: useUser()?.status === 'active' })

/** Shows a write in the list at once. A read that began before it would put the old list back, so that is begun again. */
export const updateAlerts = (update: (alerts: Alert[]) => Alert[]): void => {
  queryClient.setQueryData<Alert[]>(queryKey, (alerts = []) => update(alerts))
  void queryClient.invalidateQueries({ queryKey })
}

const dropAlert = (id: string): void => updateAlerts((alerts) => alerts.filter((alert) => alert.id !== id))

/** Whether a write failed because another device had deleted the alert. */
export const wasDeleted = (error: unknown): boolean => toApiError(error).status === 404

export const changeAlert = async (id: string, body: AlertChanges): Promise<Alert> => {
  try {
    const changed = await api('PATCH /alerts/:id', { params: { id }, body })
    updateAlerts((alerts) => alerts.map((alert) => alert.id === id ? changed : alert))
    return changed
  } catch (error) {
    if (wasDeleted(error)) {
      dropAlert(id)
    }
    throw error
  }
}

/** An alert's on/off switch. It moves at once, and moves back with a message if the change is not saved. */
export const useAlertSwitch = ({ id, active }: Alert): [boolean, (active: boolean) => void] => {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (on: boolean) => changeAlert(id, { active: on }),
    // Quick taps reach the server in order.
    scope: { id },
    onError: (error) => platform.notify(messageOf(error), 'error'),
  })
  return [isPending ? variables : active, (on) => mutate(on)]
}

export const useDeleteAlert = ({ id }: Alert, onDone: () => void): UseMutationResult<unknown, Error, void> => useMutation({
  mutationFn: () => api('DELETE /alerts/:id', { params: { id } }).catch((error: unknown) => wasDeleted(error) || Promise.reject(error)),
  onSuccess: () => {
    onDone()
    dropAlert(id)
  },
})
