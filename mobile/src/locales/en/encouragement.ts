/** These lines contain no placeholders, so the same audio clip serves every session. */
export const encouragement = {
  first: {
    0: 'Just this one thing. I’m right here.',
    1: 'Starting is the hard part, and here you are.',
    2: 'One small step. Nothing else matters yet.',
    3: 'No rush. We’ll take it a step at a time.',
  },
  next: {
    0: 'That’s one more behind you.',
    1: 'Nice. On to the next small thing.',
    2: 'Good enough is exactly right.',
    3: 'You’re moving. Here’s the next bit.',
  },
  halfway: {
    0: 'Half of it is behind you already.',
    1: 'We’ve passed the middle. Downhill from here.',
    2: 'That’s the first half. Take a breath.',
    3: 'Look how far you’ve come.',
  },
  last: {
    0: 'Last one. Then you’re free.',
    1: 'One more, and that’s the lot.',
    2: 'This is the final step. Nearly there.',
    3: 'Just this one left.',
  },
  skipped: {
    0: 'Skipping is allowed.',
    1: 'That one can wait for another day.',
    2: 'No problem. We’ll leave that one.',
    3: 'Not every step has to happen today.',
  },
  substep: {
    0: 'Only this little bit.',
    1: 'Small pieces count just the same.',
    2: 'Tiny is the whole idea.',
    3: 'This much, and no more.',
  },
  oneMinute: {
    0: 'One minute counts. Then tap the button.',
    1: 'Sixty seconds, and you’re allowed to stop.',
    2: 'Whatever fits in a minute is plenty.',
    3: 'Start anywhere. I’ll watch the clock.',
  },
  completed: {
    0: 'That’s it. You did it.',
    1: 'All done. Look at that.',
    2: 'Finished. That was all you.',
    3: 'And we’re done. Lovely work.',
  },
};
