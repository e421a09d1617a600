import type { Command } from 'commander'

export const placesCommands: Command[] = []
