import type * as z from 'zod'

/** A list in the export. Like any reply it passes through a view and a schema, so a field that is not listed cannot leave. */
export const listOf = async function* <Row, Schema extends z.ZodType<object>>(
  schema: Schema,
  batches: AsyncIterable<Row[]>,
  view: (rows: Row[]) => z.input<Schema>[] | Promise<z.input<Schema>[]>,
): AsyncGenerator<object[]> {
  for await (const rows of batches) {
    yield (await view(rows)).map((item) => schema.parse(item))
  }
}
