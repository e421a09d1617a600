/** Tells the operator how long work is going. */
export type Progress = (line: string) => void

/** Rewrites one line on a terminal, and prints a line every two seconds anywhere else. */
export const createProgress = (): Progress => {
  const { stderr } = process
  let shownAt = -Infinity
  return (line) => {
    if (performance.now() - shownAt >= (stderr.isTTY ? 100 : 2_000)) {
      shownAt = performance.now()
      stderr.write(stderr.isTTY ? `\u001B[2K${line}\r` : `${line}\n`)
    }
  }
}
