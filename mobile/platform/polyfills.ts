import { getRandomValues } from 'expo-crypto'

// nanoid needs this, and Hermes has no Web Crypto.
globalThis.crypto ??= { getRandomValues } as Crypto
