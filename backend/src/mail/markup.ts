import escapeHtml from 'escape-html'

/** HTML that is safe to put in a page as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

type Piece = string | number | Markup | Markup[] | undefined | false

const render = (piece: Piece): string => {
  if (Array.isArray(piece)) {
    return piece.map(render).join('')
  }
  if (piece instanceof Markup) {
    return piece.source
  }
  return piece === undefined || piece === false ? '' : escapeHtml(String(piece))
}

/** A template in which every value is escaped, unless it is markup itself. */
export const html = (strings: TemplateStringsArray, ...pieces: Piece[]): Markup =>
  new Markup(strings.map((string, index) => string + render(pieces[index])).join(''))
