import 'tsx/cjs'

export { default } from '../mobile/app.config'
