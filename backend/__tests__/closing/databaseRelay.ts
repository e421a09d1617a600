import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { mongo } from 'mongoose'

const WRITES = ['insert', 'update', 'delete', 'findAndModify', 'commitTransaction']
const OP_MSG = 2013
/** The header, the flags and the section's kind come before the command. */
const COMMAND_OFFSET = 21

/** The scheduler and the mail sender poll all the time, and are no step of anything. */
const isStep = (command) => {
  const [name, collection] = Object.entries(command)[0]
  return WRITES.includes(name) && collection !== 'jobs' && (collection !== 'mail' || 'autocommit' in command)
}

/**
 * Stands between a server and the test's own database, and can hold one write back for ever.
 * That stops a piece of work at an exact step, where it stays until the server is killed.
 */
export const startRelay = async (uri) => {
  const target = new URL(uri)
  let countdown = 0
  let onHold
  const relay = createServer((server) => {
    const database = connect(Number(target.port), target.hostname)
    for (const [socket, other] of [[server, database], [database, server]]) {
      socket.setNoDelay().on('error', () => undefined).on('close', () => other.destroy())
    }
    database.pipe(server)
    let unread = Buffer.alloc(0)
    server.on('data', (chunk) => {
      unread = Buffer.concat([unread, chunk])
      while (unread.length >= 4 && unread.length >= unread.readInt32LE()) {
        const message = unread.subarray(0, unread.readInt32LE())
        unread = unread.subarray(message.length)
        const command = countdown > 0 && message.readInt32LE(12) === OP_MSG
          && mongo.BSON.deserialize(message.subarray(COMMAND_OFFSET), { allowObjectSmallerThanBufferSize: true })
        if (command && isStep(command) && --countdown === 0) {
          onHold(command)
        } else {
          database.write(message)
        }
      }
    })
  })
  await once(relay.listen(0, '127.0.0.1'), 'listening')
  return {
    uri: uri.replace(target.host, `127.0.0.1:${relay.address().port}`),
    /** Holds back the nth write from now, and gives that command. */
    holdWrite: (nth) => new Promise((resolve) => [countdown, onHold] = [nth, resolve]),
    stop: () => relay.close(),
  }
}
