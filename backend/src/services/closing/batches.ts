export const BATCH_SIZE = 200

interface Streamable<Row> { cursor: (options: { batchSize: number }) => AsyncIterable<Row> & { close: () => Promise<void> } }

/** A query's rows, a batch at a time, so that memory stays flat however many there are. */
export const inBatches = async function* <Row>(query: Streamable<Row>): AsyncGenerator<Row[]> {
  const cursor = query.cursor({ batchSize: BATCH_SIZE })
  try {
    let batch: Row[] = []
    for await (const row of cursor) {
      if (batch.push(row) === BATCH_SIZE) {
        yield batch
        batch = []
      }
    }
    if (batch.length > 0) {
      yield batch
    }
  } finally {
    await cursor.close()
  }
}
