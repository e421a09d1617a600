/*
 * The navigator hides a covered screen with display: none. Its lists would then read every row as empty and
 * their offset as zero, and come back blank. Hidden this way, a screen keeps its layout, as it does on a phone.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* It only stacks a tab that is not chosen under the one that is, where the keyboard would still reach it. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
