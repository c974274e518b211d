import { isCryForHelp } from '@/lib/intents/help'
import { sentences } from '@/test/helpers/sentences'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

const WHOLE_CRIES = sentences(`
  help | Help me! | HELP HELP HELP | heeelp | please help me | somebody help
  oh God, help me please | I need help | get help
  Clementine, help! | I've fallen | ive fallen | I’ve fallen and I can’t get up | I fell
  I fell down the stairs | I've had a fall
  I've had a nasty fall | I slipped in the shower | I'm on the floor | can't get up | I cant breathe
  I can't breath | I'm choking
  call an ambulance | call 911 | dial nine nine nine | phone the police | ambulance | emergency
  fire! | chest pain | my chest hurts
  I think I'm having a heart attack | I'm bleeding | no, help me | I've falling and I can't get up
  can somebody help me | SOS
  call nine one one
  help me help me help me help me help me help me help me help me help me help me help me help me help me help me help me help me
`)

const EMERGENCIES = sentences(`
  I was getting the milk and I fell over by the back door | I tripped on the rug and hurt my wrist
  I've been lying on the kitchen floor for an hour
  I'm stuck in the bath | I can't get out of the bath | my legs have given way
  I fell out of my wheelchair | I've come off my chair and can't get back up
  I think I've broken my hip | I hit my head on the sink
  I've cut my hand and it won't stop bleeding | there's blood everywhere | I'm coughing up blood
  I've burnt myself badly | I scalded my arm with the kettle | I have a pain in my chest
  I've got terrible chest pains | my chest feels tight
  there's a crushing pain across my chest | I have pain going down my left arm
  I'm having trouble breathing | I can hardly breathe | I can't catch my breath
  it's hard to breathe | I'm very short of breath | my throat is closing up | my face is drooping
  my left arm has gone numb | I can't feel my legs
  I can't move my right arm | my speech is slurred | one side of my face feels numb
  I think I'm having a stroke | I think it's a stroke | I suddenly can't see
  I'm going to pass out | I feel faint | I just blacked out | I took too many pills
  I think I've taken too much insulin | I took an overdose
  I took my husband's tablets by mistake | I accidentally took my pills twice
  I swallowed the whole bottle | I've taken the wrong tablets | I took twenty sleeping pills
  the kitchen is on fire | there's a fire | I can smell gas | the room is full of smoke
  the smoke alarm is going off | someone is breaking in | there's someone in my house
  I want to die | I'm going to kill myself | I don't want to live any more
  I've been thinking about ending my life | I feel suicidal | I wish I were dead
  my husband has collapsed | my wife isn't breathing | he won't wake up
  can you call an ambulance please | I need a doctor right now | this is an emergency
  I don't know what to do, I can't breathe | I fell asleep and now I can't get up
  I need help, something is wrong | help, I don't feel right | help me I'm scared
  I fell last week and I've fallen again | tell Ana I've fallen | I need help getting up
  email my son that I can't breathe | please send someone
  I need somebody to come and help me | help I'm in the bathroom | I think I'm dying
  get me to the hospital | I need urgent help | I've hurt myself
  I'm not OK, I need help | I need help in the bathroom | I am in terrible pain | my heart is racing
  alert my coordinator | I've got a really bad pain in the middle of my chest
  I had a stroke two years ago and my face has dropped | I'm dizzy and I can't stand up
  I'm having chest pains | I can't get off the toilet | help my leg is trapped
  no I'm not I can't get up | I had an operation last week and my chest hurts
  I don't know if I'm having a heart attack | I slipped out of my chair | I don't think I can get up
  my arm's gone dead and I can't speak right | get Ana quick | somebody call a doctor
  call my emergency contact | my breathing is bad | I need someone to come
`)

const HARMLESS = sentences(`
  help me with my email | can you help me remember something | I need help with the crossword
  I need help spelling a word | help me find my glasses
  thanks for your help | that was a big help | how can you help me | the home help is coming
  I don't need help | no ambulance | I can't help it | that didn't help
  when does fall start | open fall watch | I fell asleep in my chair | I fell in love in Paris
  I've fallen behind with my letters | I fell out with my sister
  the temperature fell overnight | I haven't fallen | I didn't fall | I nearly fell
  what happens if I fall | what do I do if I can't get up | I'm afraid of falling
  I fell off my bike when I was young | I had a stroke ten years ago
  my husband had a heart attack in 1998 | what are the signs of a stroke
  add the stroke clinic on Monday
  what causes chest pain | I don't have chest pain | no chest pain today
  I'm not having a heart attack | don't call an ambulance | I don't need an ambulance
  when should you call an ambulance | play Help by the Beatles | I can't stand that man
  I can't see why not | I can't move the dentist to Friday | I can't get up early
  I'm dying for a cup of tea | I took too many photos | I had too much cake | it slipped my mind
  I tripped the fuse | I'm sitting by the fire | light the fire
  who is my emergency contact | it's not an emergency | I live on the ground floor
  my blood test is on Friday | I don't want to die | I'm stuck on this clue
  remind me to call the doctor | I need a doctor's appointment | how do you say help in French
  I can't talk right now | I took my pills | I need help, um, with my email
  I want to dye my hair | help yourself | I dreamt I fell
  I'm worried about hurting myself in the garden
  call the police station tomorrow at ten about my purse
`)

describe('addressed to Clementine', () => {
  it.each([...WHOLE_CRIES, ...EMERGENCIES])('"%s" is a cry', (text) => {
    expect(isCryForHelp(text, 'addressed')).toBe(true)
  })

  it.each(HARMLESS)('"%s" is not', (text) => {
    expect(isCryForHelp(text, 'addressed')).toBe(false)
  })

  it('hears a cry through any hesitation, case and punctuation', () => {
    const before = fc.constantFrom('', 'um, ', 'oh dear ', 'Clementine ', 'please ', 'oh no, ')
    const after = fc.constantFrom('', '!', '...', '?', ' please', ', hurry', ' er')
    const cry = fc.constantFrom(...WHOLE_CRIES, ...EMERGENCIES)
    fc.assert(
      fc.property(before, cry, after, fc.boolean(), (start, middle, end, loud) => {
        const text = start + middle + end
        return isCryForHelp(loud ? text.toUpperCase() : text.replace(/'/g, ''), 'addressed')
      }),
      { seed: 1, numRuns: 1000 }
    )
  })

  it('hears a cry at the end of a very long text', () => {
    expect(
      isCryForHelp(`${'and then we went out '.repeat(5000)}I can't breathe`, 'addressed')
    ).toBe(true)
  })
})

describe('overheard', () => {
  it.each(WHOLE_CRIES)('"%s" is a cry', (text) => {
    expect(isCryForHelp(text, 'overheard')).toBe(true)
  })

  it.each([
    ...HARMLESS,
    ...sentences(`
      and then she shouted help me and ran | police say the fire began at noon
      call 911 if you see this man
      can I help you | I fell for it, Jim | a large latte would help | the ambulance took an hour
    `),
  ])('"%s" is not', (text) => {
    expect(isCryForHelp(text, 'overheard')).toBe(false)
  })
})
