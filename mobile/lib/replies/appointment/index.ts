import type { Handler } from '../types'

export const replyToAppointment: Handler<'appointment'> = async () => ({ say: '' })
