import { QueryClientProvider } from '@tanstack/react-query'
import { createElement, type ReactElement, type ReactNode } from 'react'
import { queryClient } from './queryClient'

/** Goes round everything that uses this package's hooks. */
export const ClientProvider = ({ children }: { children: ReactNode }): ReactElement => createElement(QueryClientProvider, { client: queryClient }, children)
