import { Router } from 'express'

/** Serves stored photos. */
export const photoRouter = (): Router => Router()
