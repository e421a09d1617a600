import { pageOf } from '../schemas/common'
import { matchQuerySchema, pinsSchema, popularPlaceSchema, searchPageSchema, searchQuerySchema } from '../schemas/search'
import type { RouteTable } from './spec'

export const searchRoutes = {
  'GET /listings': { summary: 'A page of the live homes that match, and their count', access: 'optional', query: searchQuerySchema, reply: searchPageSchema },
  'GET /listings/pins': { summary: 'Every match, counted by rounded point', access: 'public', query: matchQuerySchema, reply: pinsSchema },
  'GET /listings/popular': { summary: 'Popular places, with how many homes each has', access: 'public', reply: pageOf(popularPlaceSchema) },
} as const satisfies RouteTable
