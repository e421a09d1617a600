import type { Method } from './spec'

export const splitRoute = (key: string): { method: Method, path: string } => {
  const [method, path] = key.split(' ') as [Method, string]
  return { method, path }
}
