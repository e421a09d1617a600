import type * as z from 'zod'

/**
 * Who may call a route.
 * - `public`: anyone, and credentials are not read.
 * - `optional`: anyone, and the reply may depend on who asks. A suspended user counts as a guest.
 * - `account`: anyone signed in, suspended or not.
 * - `member`: anyone signed in and not suspended.
 * - `moderator`: a member whom the operator has made a moderator.
 */
export type Access = 'public' | 'optional' | 'account' | 'member' | 'moderator'

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'

export interface RouteSpec {
  summary: string
  access: Access
  query?: z.ZodType
  body?: z.ZodType
  /** The field name of a multipart upload, which the controller reads. */
  upload?: string
  /** A field that this schema does not list cannot leave. With neither this nor `media`, the answer is 204. */
  reply?: z.ZodType
  /** The content type of a reply that the controller writes itself. */
  media?: string
}

/** Routes by "METHOD /path". A parameter called `id` or ending in `Id` must be a record's id. */
export type RouteTable = Record<`${Method} /${string}`, RouteSpec>

/** The `:name` parameters of a route's path. */
export type ParamsOf<Key extends string> = Key extends `${string}:${infer Name}/${infer Rest}`
  ? Record<Name, string> & ParamsOf<Rest>
  : Key extends `${string}:${infer Name}` ? Record<Name, string> : unknown

/** What a route's `query`, `body` or `reply` schema takes in. */
export type InputOf<Spec, Part extends keyof RouteSpec> = Spec extends Record<Part, z.ZodType> ? z.input<Spec[Part]> : undefined

/** What a route's `query`, `body` or `reply` schema gives out. */
export type OutputOf<Spec, Part extends keyof RouteSpec> = Spec extends Record<Part, z.ZodType> ? z.output<Spec[Part]> : undefined
