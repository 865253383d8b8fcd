export const suggestion = {
  title: 'How long have you got?',
  rowLabel: 'Tuft’s pick: %{title}, %{facts}. %{reason}. Pick something else',
  next: 'Something else',
  /** Each fits one line of the row on Home. */
  shortReasons: {
    availableTime: {
      1: 'Fits your time',
      2: 'Done within your time',
      3: 'Just the right length',
    },
    longAbsence: {
      1: 'A gentle way back in',
      2: 'Two minutes is plenty',
      3: 'An easy restart',
    },
    lowMood: {
      1: 'Small, to go easy on you',
      2: 'Gentle, for today',
      3: 'Light on energy',
    },
    highMood: {
      1: 'For a good day',
      2: 'To match your mood',
      3: 'While you feel like it',
    },
    firstClean: {
      1: 'Small, for a first win',
      2: 'An easy first one',
      3: 'A small place to start',
    },
    cleanedToday: {
      1: 'A bonus, if you like',
      2: 'Only if you want more',
      3: 'A little extra',
    },
    recurrence: {
      1: 'One you like to repeat',
      2: 'One of your regulars',
      3: 'Its day has come round',
    },
    idleRoom: {
      1: 'This room’s turn',
      2: 'This room would love it',
      3: 'To give this room a lift',
    },
    ownPlan: {
      1: 'One of your own',
      2: 'Already planned',
      3: 'Your plan, ready to go',
    },
    completedBefore: {
      1: 'You know this one',
      2: 'A familiar one',
      3: 'It worked last time',
    },
    default: {
      1: 'A change you’ll notice',
      2: 'Something different',
      3: 'Small, and it shows',
    },
  },
  reasons: {
    availableTime: {
      1: 'This one fits, start to finish.',
      2: 'That’s enough time for this one.',
      3: 'You’d be done within that.',
    },
    longAbsence: {
      1: 'Good to see you. Two minutes is plenty.',
      2: 'There’s nothing to catch up on. Just this, if you like.',
      3: 'I’m glad you came by. Shall we try something tiny?',
    },
    lowMood: {
      1: 'Low days get tiny jobs. How about this one?',
      2: 'Resting is fine too. This one’s small, if you want it.',
      3: 'Let’s go gently. This is all I’d suggest today.',
    },
    highMood: {
      1: 'Feeling good? Try this one.',
      2: 'A good day for one you’ll really notice.',
      3: 'I like that face. How about this one?',
    },
    firstClean: {
      1: 'Something small, for a first win.',
      2: 'Let’s begin with an easy one.',
      3: 'This is a nice small place to start.',
    },
    cleanedToday: {
      1: 'You’ve done plenty today. This one’s a bonus.',
      2: 'Today already counts. Here’s a little extra, if you want it.',
      3: 'Only if you’re in the mood for more.',
    },
    recurrence: {
      1: 'You like to repeat this one, and today suits it.',
      2: 'One of your regulars, whenever you’re ready.',
      3: 'You asked me to bring this one round again.',
    },
    idleRoom: {
      1: 'This room would love a visit.',
      2: 'A little goes a long way in this room.',
      3: 'Shall we give this room a turn?',
    },
    ownPlan: {
      1: 'One of your own, ready to go.',
      2: 'You’ve already done the planning for this one.',
      3: 'Your own plan, just as you left it.',
    },
    completedBefore: {
      1: 'You’ve done this one before, so no surprises.',
      2: 'A familiar one. You know how it goes.',
      3: 'This one worked last time.',
    },
    default: {
      1: 'A small change you’ll notice.',
      2: 'This one makes a difference you can see.',
      3: 'You’ll be glad of this one later.',
    },
  },
  newChoreMessage: 'Show me one thing that needs cleaning, and I’ll make it small.',
  newChore: 'A new chore',
  newChoreHint: 'In your own words',
  reminderBody: '%{message}\nMy pick: %{title}',
};
