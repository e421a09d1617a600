// Compiling takes seconds and leaves much to collect, so it has a thread of its own and requests carry on meanwhile.
import { serialize } from 'node:v8'
import { parentPort, workerData } from 'node:worker_threads'
import type { Layer } from '../format'
import { compileGazetteer } from './compileGazetteer'

export interface CompileOrder { mailwomanFolder?: string, imported: Layer[] }

const { mailwomanFolder, imported } = workerData as CompileOrder
const bytes = serialize(compileGazetteer(mailwomanFolder, imported))
parentPort?.postMessage(bytes)
