.map.leaflet-container {
  --map-pin: #0d63c9;
  --map-ink: #1a1a1a;
  --map-chosen: #f7b644;
  height: 100%;
  background: #f1efe9;
  font-family: system-ui, sans-serif;
  outline-offset: -3px;
}

.map .leaflet-bar {
  border: 0;
  border-radius: 5px;
  box-shadow: 0 1px 4px rgb(0 0 0 / 30%);
}

.map.leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  font: 400 24px / 42px system-ui, sans-serif;
}

.map .leaflet-control-attribution {
  font-size: 11px;
}

.map-notice {
  position: absolute;
  z-index: 1000;
  inset: 10px 64px auto 10px;
  width: fit-content;
  margin: 0;
  padding: 6px 10px;
  border-radius: 5px;
  background: #fff;
  color: #333;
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
  min-width: 30px;
  padding: 0 6px;
  border: 2px solid #fff;
  border-radius: 15px;
  background: var(--map-pin);
  box-shadow: 0 1px 4px rgb(0 0 0 / 40%);
  color: #fff;
  font: 600 13px / 26px system-ui, sans-serif;
}

.map-pin:hover span,
.map-pin:active span {
  background: var(--map-ink);
}

.map-pin[aria-pressed='true'] span {
  border-color: var(--map-ink);
  background: var(--map-chosen);
  color: var(--map-ink);
}

.map-picker-pin {
  cursor: grab;
}

.map-picker-pin::before {
  content: '';
  height: 30px;
  border-radius: 50% 50% 50% 0;
  background: radial-gradient(circle, #fff 4px, var(--map-pin) 5px);
  transform: translateY(-18px) rotate(-45deg);
}
