/** The list in the middle of the screen. Tests scroll it directly, since a turn of the wheel would still be moving it when they read the page. */
export const listOn = (page) => page.evaluateHandle(() => document.elementsFromPoint(innerWidth / 2, innerHeight / 2)
  .find((element) => getComputedStyle(element).overflowY === 'auto' && element.scrollHeight > element.clientHeight))

/** The whole text of the row in the middle of the screen. Rows are reused, so nothing less tells one from the rest. */
export const middleText = (rows) => rows.evaluateAll((all) => all.find((row) => {
  const { top, bottom } = row.getBoundingClientRect()
  return top < innerHeight * 0.6 && bottom > innerHeight * 0.5
})?.textContent)
