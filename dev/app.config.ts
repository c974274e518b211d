import 'tsx/cjs'
import { configFor } from '../mobile/app.config'

export default configFor('development')
