import { lazy, Suspense, useEffect, useRef, useState, type ComponentType, type CSSProperties, type ReactElement, type ReactNode } from 'react'
import { mapWords } from '@latchkey/client/map/words'

const FRAME: CSSProperties = { position: 'relative', isolation: 'isolate', overflow: 'hidden', borderRadius: 'inherit' }
const LIGHT: CSSProperties = { background: '#f1efe9', color: '#333' }
const DARK: CSSProperties = { background: '#22252a', color: '#dfe2e7' }
const NOTICE: CSSProperties = { display: 'grid', placeItems: 'center', height: '100%', margin: 0, padding: '0 16px', textAlign: 'center', fontFamily: 'system-ui, sans-serif' }

/** The app has a dark look, and the website has none. */
export interface MapLook { dark?: boolean }

const Failed = (): ReactElement => <p role="status" style={NOTICE}>{mapWords('failed')}</p>

/** A map whose code is fetched when it is first drawn. If that fails, the rest of the page carries on. */
export const lazyMap = <Props extends object>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> =>
  lazy(async () => ({ default: await load().catch((): ComponentType<Props> => Failed) }))

/** Holds a map's place, and draws it once it is nearly on screen, so that Leaflet never weighs on a first page. */
export const MapFrame = ({ height, dark, children }: MapLook & { height: CSSProperties['height'], children: ReactNode }): ReactElement => {
  const frame = useRef<HTMLDivElement>(null)
  const [near, setNear] = useState(false)
  useEffect(() => {
    const observer = new IntersectionObserver((entries) => setNear((was) => was || entries.some((entry) => entry.isIntersecting)), { rootMargin: '300px' })
    observer.observe(frame.current as HTMLDivElement)
    return () => observer.disconnect()
  }, [])
  const loading = <p style={NOTICE}>{mapWords('loading')}</p>
  return <div ref={frame} className={dark ? 'map-dark' : undefined} style={{ ...FRAME, ...dark ? DARK : LIGHT, height }}>{near ? <Suspense fallback={loading}>{children}</Suspense> : loading}</div>
}
