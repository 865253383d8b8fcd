export const generation = {
  title: 'What needs cleaning?',
  choreLabel: 'Chore',
  chorePlaceholder: 'One mug or a whole room, in your own words',
  choreRequired: 'Tell Tuft what needs cleaning.',
  room: 'Room',
  addRoom: 'Add a room',
  roomRequired: 'Pick a room for this chore.',
  savedPlans: 'Or start right away',
  writeManually: 'Write the steps myself',
  submit: 'Make my plan',
  consent: 'By tapping, you agree to send this chore and the room’s name to an AI model.',
  quota: '%{usedCount} of %{limit} free plans used this month',
  discardTitle: 'Discard what you typed?',
  leaveTitle: 'Leave while Tuft thinks?',
  leaveMessage: 'The plan will wait in its room as a draft.',
  leave: 'Leave',
  stay: 'Keep waiting',
  thinking: {
    title: 'Tuft is thinking',
    start: 'Finding the smallest first step',
    middle: 'Putting things in an easy order',
    end: 'Counting honest minutes',
    slow: 'This one is taking a little longer. If you stop waiting, it will still arrive.',
  },
  problem: {
    freeLimit:
      'You’ve used this month’s free plans. More arrive on %{date}. Starter plans and your own are always free.',
    fairUseLimit:
      'What a month of planning! Tuft is taking a rest from new plans until %{date}. Starter plans and your own still work.',
    offline:
      'You’re offline, and Tuft needs a connection to make a plan. Starter plans and your own still work.',
    invalidPlan: 'Couldn’t make a plan—try rewording',
    invalidSteps:
      'Couldn’t make new steps this time. Your plan is unchanged, and no plan was used.',
    modelUnavailable: 'Tuft can’t make plans right now. No plan was used. Try again in a moment.',
    timeout: 'That’s taking too long. Tuft will keep at it and tell you when the plan is ready.',
    unreachable:
      'Couldn’t reach Tidytuft. Tuft will keep trying and tell you when the plan is ready.',
  },
  late: {
    draft: '“%{title}” is ready, saved as a draft',
    replacement: '“%{title}” has its new steps',
    refused: 'Tuft couldn’t finish the plan you asked for earlier. No plan was used.',
    view: 'View',
  },
  regenerate: {
    title: 'Fresh steps for “%{title}”?',
    message: 'This replaces the steps and uses one of your plans. The title and history stay.',
    proMessage: 'This replaces the steps. The title and history stay.',
    submit: 'Regenerate steps',
  },
};
