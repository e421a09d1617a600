export { default } from './NotFoundPage'
