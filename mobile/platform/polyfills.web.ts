// Browsers lack nothing. They do need the page kept, for the app to open with no connection as it does on a phone.
if (!__DEV__) {
  navigator.serviceWorker?.register('/app/sw.js').catch(() => undefined)
}

export {}
