import type { ReactElement } from 'react'
import { useLocation } from 'react-router'

// Read before the first render, which replaces what the server sent.
const served = document.querySelector<HTMLImageElement>('#first-photo img')
const servedPath = window.location.pathname

/** The photo that came in a home's served page, so that it stays on screen while the rest of the home loads. */
export const ServedPhoto = (): ReactElement | null => useLocation().pathname === servedPath && served
  ? <img srcSet={served.srcset} sizes={served.sizes} alt="" style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }} />
  : null
