/** Any character that draws something. Zero-width marks, fillers and the blank Braille cell do not. */
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u

/** Text without the space at its ends, or nothing if none of it would show. */
export const trimText = (text: string): string => VISIBLE.test(text) ? text.trim() : ''
