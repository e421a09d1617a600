/** The focus moves into the menu, and Escape closes it and goes back to its button. */
export const holdMenuKeys = (close: () => void): (() => void) => {
  const opener = document.activeElement as HTMLElement | null
  const onKeyDown = ({ key }: KeyboardEvent): void => {
    if (key === 'Escape') {
      close()
      opener?.focus()
    }
  }
  document.querySelector<HTMLElement>('[role=menuitem]')?.focus()
  window.addEventListener('keydown', onKeyDown)
  return () => window.removeEventListener('keydown', onKeyDown)
}
