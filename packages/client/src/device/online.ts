import { focusManager, onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

export const isOnline = (): boolean => onlineManager.isOnline()

export const setOnline = (online: boolean): void => onlineManager.setOnline(online)

/** Tells the cache that the app has come to the front, or left it. */
export const setInFront = (inFront: boolean): void => focusManager.setFocused(inFront)

/** @returns a function that stops listening. */
export const onConnectionChange = (listener: (online: boolean) => void): (() => void) => onlineManager.subscribe(listener)

export const useOnline = (): boolean => useSyncExternalStore(onConnectionChange, isOnline)
