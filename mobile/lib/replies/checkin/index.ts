import { recentCheckIns } from '@/lib/care/check-ins'
import { toLocal } from '@/lib/rules/local-time'
import { describeTrend } from '@/lib/rules/trends'
import { TREND_DAYS } from '@clementine/contract/trends'
import type { Handler } from '../types'
import { askYesNo } from '../yes-no'
import { askScores } from './questions'

export const replyToCheckin: Handler<'checkin'> = async (
  care,
  { action, pain, mood },
  { text }
) => {
  const today = toLocal(care.now(), care.region().zone).date
  const recent = await recentCheckIns(care, today)
  const done = recent.find(({ date }) => date === today)
  switch (action) {
    case 'start':
      return askScores(care, {}, done ? "Let's update today's check-in. " : '')
    case 'report':
      return askScores(care, { pain: pain ?? done?.pain, mood: mood ?? done?.mood })
    case 'trend': {
      const period = { today, days: /month|30|thirty/i.test(text) ? TREND_DAYS : 7 }
      return {
        say: [
          ...new Set([
            describeTrend(recent, 'pain', period),
            describeTrend(recent, 'mood', period),
          ]),
        ].join(' '),
      }
    }
    case 'unclear':
      return askYesNo(
        'Would you like to do your check-in?',
        () => askScores(care, {}),
        () => ({ say: 'All right.' })
      )
  }
}
