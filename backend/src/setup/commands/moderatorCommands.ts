import type { Command } from 'commander'

export const moderatorCommands: Command[] = []
