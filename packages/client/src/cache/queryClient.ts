import { QueryClient } from '@tanstack/react-query'

/** The cache of all that comes from the server. It is emptied when its user leaves. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // The transport has already retried what is safe to retry.
    queries: { retry: false, staleTime: 10_000 },
    // A write with no connection fails at once and says so. Hearts and messages have queues of their own.
    mutations: { networkMode: 'always' },
  },
})

/** Spread into a query's options to keep its latest answers on the device. The first part of its key names its share of the space. */
export const KEEP_OFFLINE = { meta: { offline: true }, gcTime: Infinity } as const
