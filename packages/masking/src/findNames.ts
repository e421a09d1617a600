// Whether words that spell one of the home's names are being used as that name.
import type { Name } from './readAddress'
import { isRunTogether, sightName, type Scene, type Sighting } from './sightNames'
import { typeSpelt } from './vocabulary/addressWords'
import { AFTER_A_LABEL, COMPOUND_ENDS, DESCRIBING, ENDS_OF_A_STREET, HEADING_FOR, LANDMARKS, LOCATING, NAMING, PARTS_OF_A_PLOT, PRAISING, STREET_NOUNS } from './vocabulary/cues'
import { isEveryday } from './vocabulary/everydayWords'
import { leadUp, wordAfter, wordBefore, type Run } from './words'

/** "near Hyde Park Road", for a home on Park Road. */
const endsAnotherName = ({ words, places }: Scene, from: number): boolean => {
  const before = wordBefore(words, from)
  const earlier = before && wordBefore(words, from - 1)
  return before !== undefined && before.capital && before.text.length > 2 && !isEveryday(before.text) && !/(ing|ful|ous|ed|ar)$/.test(before.text)
    && (earlier ? (!earlier.capital || earlier.link === 'stop') && isEveryday(earlier.text) : false) && !(places.has(before.text) && !places.has(words[from]?.text ?? ''))
}

/** Whether everyday words that spell the name are being used as a name. */
const readsAsName = (scene: Scene, { from, to }: Run, name: Name): boolean => {
  const { words } = scene
  const [previous, earlier] = leadUp(words, from, 2)
  const next = wordAfter(words, to)
  const capital = words[from]?.capital === true
  // In "on E. Esplanade" or "off Gt. North Road", the full stop ends no sentence.
  const pastInitial = LOCATING.has(previous) && (words[from]?.text.length ?? 0) <= 2 ? from + 2 : from + 1
  if (words.slice(pastInitial, to).some((word) => !wordAfter([word], 0) && word.text.length > 1 && word.gap !== '\n') || endsAnotherName(scene, from)) {
    return false
  }
  // "old forge, Easingwold" is written as an address is.
  const leadsToItsTown = previous === undefined && words[to]?.link === 'pause' && scene.places.has(words[to].text)
  if (leadsToItsTown || NAMING.has(previous) || NAMING.has(earlier) || LOCATING.has(previous === 'the' ? earlier : previous)) {
    return true
  }
  if (next && COMPOUND_ENDS.has(next.text) && next.capital === words[to - 1]?.capital) {
    return false
  }
  const last = words[to - 1]
  if ((capital && (last?.capital || words[from]?.link !== 'stop')) || !isEveryday(last?.text ?? '')) {
    return true
  }
  if (name.definite || previous === 'the' || DESCRIBING.has(previous) || DESCRIBING.has(earlier)) {
    return name.definite && previous === 'the'
  }
  // A "sea view" or a "river walk" is more often a thing than a name, which a "mill lane" is not.
  return STREET_NOUNS.has(last?.text) || (!PRAISING.has(previous) && (!next || AFTER_A_LABEL.has(next.text)))
}

/** The name without its type: "47 Alder", or "the quiet end of Alder". */
const isShortForm = (scene: Scene, { from, to, exact }: Sighting, name: Name): boolean => {
  const { words } = scene
  const next = wordAfter(words, to)
  const [previous, earlier] = leadUp(words, from, 2)
  const standsAlone = !next || AFTER_A_LABEL.has(next.text)
  if (scene.isNumbered(from) && wordAfter(words, from)) {
    const hasWrongType = typeSpelt(next?.text)?.kind === 'street'
    if (!exact) {
      return standsAlone && !name.everyday
    }
    return standsAlone || hasWrongType || (!name.everyday && (words[from]?.capital === true || !isEveryday(next.text)))
  }
  if (!exact || name.isPlace || (next && (typeSpelt(next.text) || LANDMARKS.has(next.text)))) {
    return false
  }
  // "Harrow83", or "the Burley Lodges" for the streets of that name.
  const isPlural = previous === 'the' && standsAlone && words[from]?.capital === true && !name.cores.includes(words.slice(from, to).map(({ text }) => text).join(''))
  if ((next?.link === 'glued' && scene.startsNumber(to)) || (isPlural && !name.everyday)) {
    return true
  }
  const named = NAMING.has(previous) || (previous === 'is' && (NAMING.has(earlier) || typeSpelt(earlier)?.kind === 'street'))
  if (name.everyday || !words[from]?.capital) {
    return standsAlone && (named || (previous === 'on' && (!name.everyday || words[from]?.capital === true)))
  }
  if (standsAlone && leadUp(words, from, 5).some((word) => word === 'corner' || word === 'junction')) {
    return true
  }
  if ((next?.capital && !standsAlone && !scene.places.has(next.text)) || HEADING_FOR.has(previous) || endsAnotherName(scene, from)) {
    return named
  }
  if (named || (LOCATING.has(previous) && previous !== 'in') || (previous === 'of' && ENDS_OF_A_STREET.has(earlier))) {
    return true
  }
  // Many streets are named after towns, which a listing may well mention.
  const isCalledAStreet = standsAlone && words.slice(to, to + 7).some((word) => STREET_NOUNS.has(word.text))
  return name.type?.kind === 'building' || isCalledAStreet || (!next && !wordAfter(words, from))
}

/** A name that has no type, such as "Greenacres" or "The Close". */
const isWholeName = (scene: Scene, sighting: Sighting, name: Name): boolean => {
  const { words } = scene
  const { from, to, exact } = sighting
  const [previous, earlier] = leadUp(words, from, 2)
  const capital = words[from]?.capital === true
  if (scene.isNumbered(from) && (previous === 'the' || !name.everyday || isShortForm(scene, sighting, name))) {
    return true
  }
  if (!name.everyday) {
    const isPlural = to - from > 1 && words[to - 1]?.text.endsWith('s') && !name.cores[0]?.endsWith('s')
    const described = !capital && (isPlural || (name.definite && previous !== 'the'))
    return !name.isPlace && !described && (exact ? to - from === 1 || words[from + 1]?.link !== 'stop' || capital : capital || (name.cores[0] ?? '').length >= 8)
  }
  if (!exact || to - from > 1) {
    return exact && readsAsName(scene, sighting, name)
  }
  const next = wordAfter(words, to)
  if (name.definite && previous === 'the') {
    if (capital) {
      return !next?.capital || !(typeSpelt(next.text) || LANDMARKS.has(next.text))
    }
    return NAMING.has(earlier) || ((earlier === 'on' || earlier === 'at') && !PARTS_OF_A_PLOT.has(words[from]?.text) && (!next || AFTER_A_LABEL.has(next.text)))
  }
  return capital && (NAMING.has(previous) || previous === 'at' || previous === 'on')
}

const givesAway = (scene: Scene, sighting: Sighting, name: Name): boolean => {
  if (!name.type) {
    return isWholeName(scene, sighting, name)
  }
  if (sighting.typeAt === undefined) {
    return isShortForm(scene, sighting, name)
  }
  if (!sighting.exact && !scene.isNumbered(sighting.from) && DESCRIBING.has(wordBefore(scene.words, sighting.from)?.text)) {
    return false
  }
  const punctuated = !wordAfter(scene.words, sighting.typeAt) && sighting.typeAt > sighting.from
  // "2 bath, street parking" is a list, even for a home at 2 Bath Street.
  if (punctuated && name.everyday && COMPOUND_ENDS.has(wordAfter(scene.words, sighting.to)?.text)) {
    return false
  }
  const plainlyAName = !name.everyday && !(punctuated && (name.isPlace || !sighting.exact || wordAfter(scene.words, sighting.to)?.capital === false))
  return scene.isNumbered(sighting.from) || plainlyAName || readsAsName(scene, sighting, name)
}

/** Marchmont Crescent in Marchmont is "the Crescent", and the area's name supplies the rest. */
const isTypeAlone = ({ words }: Scene, index: number, { isPlace, type }: Name): boolean =>
  isPlace && type?.kind === 'street' && words[index]?.capital === true && words[index].text === type.spellings[0]
  && wordBefore(words, index)?.text === 'the' && LOCATING.has(wordBefore(words, index - 1)?.text) && !wordAfter(words, index + 1)?.capital

/** Where a text uses one of the home's names. */
export const findName = (scene: Scene, name: Name): Run[] => scene.words.flatMap((word, from) => {
  const found = isRunTogether(word.text, name) || isTypeAlone(scene, from, name)
    ? [{ to: from + 1 }]
    : sightName(scene, from, name).filter((sighting) => givesAway(scene, sighting, name))
  return found.map(({ to }) => ({ from: name.definite && wordBefore(scene.words, from)?.text === 'the' ? from - 1 : from, to }))
})
