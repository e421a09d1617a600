import type { Peer } from './peer'

/** The sockets of this node, by the user and the session that each claims. */
export class Presence {
  private readonly peersById = new Map<string, Set<Peer>>()

  add(peer: Peer): void {
    for (const id of this.idsOf(peer)) {
      this.peersById.set(id, (this.peersById.get(id) ?? new Set<Peer>()).add(peer))
    }
  }

  remove(peer: Peer): void {
    for (const id of this.idsOf(peer)) {
      const peers = this.peersById.get(id)
      if (peers?.delete(peer) && peers.size === 0) {
        this.peersById.delete(id)
      }
    }
  }

  /** The sockets of a user or of a session, those still signing in included. */
  of(id: unknown): Peer[] {
    return [...this.peersById.get(String(id)) ?? []]
  }

  listening(userId: unknown): Peer[] {
    return this.of(userId).filter(({ ready }) => ready)
  }

  private idsOf({ claims }: Peer): string[] {
    return claims ? [claims.userId, claims.sessionId] : []
  }
}
