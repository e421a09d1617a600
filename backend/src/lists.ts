/** The first position up to `length` that is not before what is sought, in something sorted. */
export const firstNotBefore = (length: number, isBefore: (position: number) => boolean): number => {
  let low = 0
  let high = length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (isBefore(middle)) {
      low = middle + 1
    } else {
      high = middle
    }
  }
  return low
}

/** Adds an item to the list that a map holds for a key. */
export const fileUnder = <Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void => {
  const list = lists.get(key)
  if (list) {
    list.push(item)
  } else {
    lists.set(key, [item])
  }
}

export const groupBy = <Key, Item>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> => {
  const lists = new Map<Key, Item[]>()
  for (const item of items) {
    fileUnder(lists, keyOf(item), item)
  }
  return lists
}

/** The item that costs least. */
export const cheapest = <Item>(items: Iterable<Item>, costOf: (item: Item) => number, limit: number = Infinity): Item | undefined => {
  let best: Item | undefined
  let lowest = limit
  for (const item of items) {
    const cost = costOf(item)
    if (cost < lowest) {
      [best, lowest] = [item, cost]
    }
  }
  return best
}
