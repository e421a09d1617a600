.map.leaflet-container {
  --map-pin: #0d63c9;
  --map-ink: #1a1a1a;
  --map-chosen: #f7b644;
  --map-on-pin: #fff;
  --map-paper: #fff;
  --map-name: #3a3e45;
  --map-station: #1f4f8f;
  height: 100%;
  background: inherit;
  font-family: system-ui, sans-serif;
  outline-offset: -3px;
}

.map-dark .map.leaflet-container {
  --map-pin: #8ab8f8;
  --map-ink: #f2f3f5;
  --map-on-pin: #111317;
  --map-paper: #1c1f24;
  --map-name: #dfe2e7;
  --map-station: #a9cbfb;
}

/* Between whole zooms a tile's edge falls inside a pixel. An overlap of one hides the seam. */
.map.leaflet-container img.leaflet-tile {
  width: 513px !important;
  height: 513px !important;
  mix-blend-mode: normal;
}

/* Swaps light for dark, and keeps each hue. */
.map-dark .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) contrast(0.9) brightness(1.1) saturate(0.8);
}

.map .leaflet-bar {
  border: 0;
  border-radius: 5px;
  box-shadow: 0 1px 4px rgb(0 0 0 / 30%);
}

.map.leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  background: var(--map-paper);
  color: var(--map-ink);
  font: 400 24px / 42px system-ui, sans-serif;
}

.map.leaflet-container .leaflet-bar a.leaflet-disabled {
  color: #999;
}

.map.leaflet-container .leaflet-control-attribution {
  background: var(--map-paper);
  color: var(--map-name);
  font-size: clamp(11px, 0.6875rem, 13px);
}

.map .map-names {
  z-index: 450;
  pointer-events: none;
}

.map-names span {
  position: absolute;
  display: flex;
  align-items: center;
  gap: 0.25em;
  color: var(--map-name);
  line-height: 1;
  white-space: nowrap;
  transform: translate(-50%, -50%);
  text-shadow: 0 0 2px var(--map-paper), 0 0 2px var(--map-paper), 0 0 3px var(--map-paper);
}

.map-names span::after {
  content: attr(data-name);
}

.map-names [data-lettering='city'],
.map-names [data-lettering='town'] {
  font-weight: 600;
}

.map-names [data-lettering='station'] {
  color: var(--map-station);
}

.map-names [data-lettering='station']::before {
  content: '';
  width: 0.5em;
  height: 0.5em;
  background: currentColor;
}

.map-notice {
  position: absolute;
  z-index: 1000;
  inset: 10px 64px auto 10px;
  width: fit-content;
  margin: 0;
  padding: 6px 10px;
  border-radius: 5px;
  background: var(--map-paper);
  color: var(--map-name);
  font-size: 0.875rem;
}

.map-home-area,
.map-search-area {
  fill: var(--map-pin);
  stroke: var(--map-pin);
}

.map-home-area {
  fill-opacity: 0.16;
  stroke-opacity: 0.1;
  stroke-width: 14;
}

.map-search-area {
  fill-opacity: 0.03;
  stroke-dasharray: 5 7;
  stroke-opacity: 0.6;
  stroke-width: 1.5;
}

/* The button is a full thumb's target, and what is drawn inside it is smaller, to hide less of the map. */
.map-pin,
.map-picker-pin {
  display: grid;
  place-content: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: pointer;
}

.map-pin:focus-visible,
.map-picker-pin:focus-visible {
  outline: 3px solid var(--map-ink);
  outline-offset: -2px;
}

.map-pin span,
.map-picker-pin::before {
  box-sizing: border-box;
  min-width: calc(2em + 4px);
  padding: 0 6px;
  border: 2px solid var(--map-paper);
  border-radius: 22px;
  background: var(--map-pin);
  box-shadow: 0 1px 4px rgb(0 0 0 / 40%);
  color: var(--map-on-pin);
  font: 600 clamp(13px, 0.8125rem, 19px) / 2 system-ui, sans-serif;
}

.map-pin:hover span,
.map-pin:active span {
  background: var(--map-ink);
}

.map-pin[aria-pressed='true'] span {
  border-color: var(--map-ink);
  background: var(--map-chosen);
  color: #1a1a1a;
}

.map-picker-pin {
  cursor: grab;
}

.map-picker-pin::before {
  content: '';
  min-width: 30px;
  height: 30px;
  border-radius: 50% 50% 50% 0;
  background: radial-gradient(circle, #fff 4px, var(--map-pin) 5px);
  transform: translateY(-18px) rotate(-45deg);
}
