import type { Request, Response } from 'express'
import type { InputOf, OutputOf, ParamsOf } from '@latchkey/contract/routes/spec'
import type { Caller } from '@/services/accounts/caller'

type CallerFor<Spec> = Spec extends { access: 'public' } ? undefined : Spec extends { access: 'optional' } ? Caller | undefined : Caller

/** A request that has passed its route's access rule and schemas. */
export interface Call<Key extends string, Spec> {
  caller: CallerFor<Spec>
  params: ParamsOf<Key>
  query: OutputOf<Spec, 'query'>
  body: OutputOf<Spec, 'body'>
  request: Request
  response: Response
}

type ReplyFor<Spec> = Spec extends { reply: unknown } ? InputOf<Spec, 'reply'> : unknown

/** One handler for each route of a table. */
export type Controller<Table> = {
  [Key in keyof Table & string]: (call: Call<Key, Table[Key]>) => ReplyFor<Table[Key]> | Promise<ReplyFor<Table[Key]>>
}
