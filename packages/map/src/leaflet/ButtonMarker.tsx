import { useState, type ComponentProps, type ReactElement } from 'react'
import { createPortal } from 'react-dom'
import { divIcon, type LeafletEventHandlerFnMap } from 'leaflet'
import { Marker } from 'react-leaflet'
import type { Point } from '@latchkey/contract/rules/geometry'

const TARGET = 44

interface Props extends ComponentProps<'button'> {
  at: Point
  /** Makes it draggable. */
  onMoved?: (point: Point) => void
}

/** A marker that is a real button, so that keyboards and screen readers treat it as one. */
export const ButtonMarker = ({ at, onMoved, ...button }: Props): ReactElement => {
  const [{ holder, icon }] = useState(() => {
    const html = document.createElement('div')
    return { holder: html, icon: divIcon({ html, className: '', iconSize: [TARGET, TARGET] }) }
  })
  const handlers: LeafletEventHandlerFnMap = {
    // Listening keeps the click from reaching the map.
    click: () => undefined,
    dragend: ({ target }) => onMoved?.(target.getLatLng()),
  }
  return (
    <Marker position={at} icon={icon} keyboard={false} draggable={onMoved !== undefined} autoPan eventHandlers={handlers}>
      {createPortal(<button type="button" {...button} />, holder)}
    </Marker>
  )
}
