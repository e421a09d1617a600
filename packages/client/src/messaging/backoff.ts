const FIRST_MS = 500
const LONGEST_MS = 20_000

/** How long to wait after so many failures in a row. It is random, so that a restarted node is not stampeded. */
export const backoffMs = (failures: number): number => Math.min(FIRST_MS * 2 ** failures, LONGEST_MS) * (1 + Math.random()) / 2
