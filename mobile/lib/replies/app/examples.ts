import type { Intent } from '@/lib/intents/types'
import type { Reply } from '../types'

type Meaning<I = Intent> = I extends { route: infer R extends string }
  ? I extends { action: infer A extends string }
    ? `${R} ${A}`
    : R
  : never

type Example = [say: string, does: string, means: Meaning]

export type ExampleTopic = keyof typeof EXAMPLES

export function replyToPhrases(): Reply {
  return {
    say: 'You can say "What\'s my day?", "Did I take my pills?", "Add an appointment" or "Any new email?", or just chat. If you need someone, say "Help". There are more on the screen.',
    screen: '/phrases',
  }
}

export const EXAMPLES = {
  'Getting help': [
    ['Help', 'I alert your coordinators, unless you say “cancel”.', 'help'],
    ["I've fallen", 'Your own words work too.', 'help'],
    ['Stop the alarm', 'I turn it off.', 'app stop-alarm'],
    ["I'm away until Monday", 'I pause alerts about doses and not hearing from you.', 'app away'],
    ["I'm back", 'Those alerts start again.', 'app returned'],
    ['Am I protected?', 'I check that everything is working.', 'app protected'],
  ],
  Medicines: [
    ['Did I take my pills?', 'I tell you what is confirmed.', 'medicine did-take'],
    ['What do I take tonight?', 'I tell you what is due.', 'medicine due'],
    ['When is my next dose?', 'I tell you what it is, and when.', 'medicine next'],
    ['I took my morning pills', 'I record them. You can also name just one.', 'medicine took'],
  ],
  'Your day': [
    ["What's my day?", 'I read out your medicines and appointments.', 'appointment day'],
    [
      'Add the dentist on Friday at two',
      'I read it back, then set your reminders.',
      'appointment add',
    ],
    ['When is the dentist?', 'Or ask for your next appointment.', 'appointment next'],
    ['Move the dentist to Monday at ten', 'Your reminders move with it.', 'appointment move'],
    [
      'Cancel the dentist',
      "I take it off your list. I don't tell the dentist.",
      'appointment cancel',
    ],
    ['What time is it?', 'I tell you the time and the day.', 'app time'],
  ],
  'How you feel': [
    ["Let's do my check-in", 'I ask about your pain and mood.', 'checkin start'],
    ['My pain is a four today', 'Pain goes from 0, none, to 10, the worst.', 'checkin report'],
    ['How has my mood been?', 'I sum up your recent check-ins.', 'checkin trend'],
  ],
  Email: [
    ['Any new email?', 'I tell you who has written.', 'email check'],
    ['Read the one from Ana', 'I read it aloud.', 'email read'],
    ['Next', 'I read the next one.', 'email next'],
    ['Reply', 'You dictate. Nothing goes until you say “send”.', 'email reply'],
  ],
  Memory: [
    ['Remember that my glasses are in the drawer', 'I keep it for you.', 'memory remember'],
    ['Where are my glasses?', 'I tell you what you told me.', 'memory recall'],
    ['Forget about my glasses', 'I delete it.', 'memory forget'],
    ['What do you know about me?', 'I tell you what I remember.', 'memory about-me'],
  ],
  Questions: [
    ['Will it rain tomorrow?', 'I look it up, if web search is on.', 'search'],
    ["What's in the news?", 'I tell you, and name my source.', 'search'],
    ['Tell me about robins', 'Ask me anything, or just chat.', 'chat'],
    ['What did you send today?', 'I tell you what left this device.', 'app sent-today'],
  ],
  'Any time': [
    ['Repeat that', 'I say it again.', 'app repeat'],
    ['Speak slower', 'Or “speak faster”.', 'app slower'],
    ['Stop', 'I stop talking.', 'app stop'],
    ['Undo', 'I take back the last change.', 'app undo'],
    ['Open Settings', 'Or name any other screen.', 'app open'],
    ['Go back', 'I show the screen before.', 'app back'],
  ],
} satisfies Record<string, Example[]>
