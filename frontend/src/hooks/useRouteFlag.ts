import { useMatches } from 'react-router'

/** What a route's `handle` may ask of the shell. */
interface RouteFlags { openToSuspended?: boolean, fillsScreen?: boolean }

export const useRouteFlag = (flag: keyof RouteFlags): boolean => useMatches().some(({ handle }) => (handle as RouteFlags | undefined)?.[flag])
