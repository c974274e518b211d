import type { Profile } from '@/db/schema/core'

export function newProfile(id: string, now: Date): Profile {
  return {
    id,
    name: '',
    preferredName: '',
    birthYear: null,
    speechRate: 1,
    wakeEnabled: true,
    searchEnabled: true,
    modelPref: 'auto',
    checkinTime: '09:00',
    proactive: true,
    createdAt: now,
    town: null,
    setupFinishedAt: null,
    shareTrends: false,
    painThreshold: 7,
    moodThreshold: 2,
    moodDropThreshold: 2,
    awayUntil: null,
    calendarCopy: false,
  }
}
