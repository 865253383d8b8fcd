/**
 * A letter can wait days for delivery, so none says "today". `room` and `chore` are free text: they
 * stand as names, with no article before them and no full stop after them. `steps` may be singular.
 * A `comeback` can follow the first session ever, so none mentions an absence or a return.
 */
export const letterTemplates = {
  firstClean: {
    1: {
      title: 'Our very first one',
      opening:
        'You finished “%{chore}” in the room marked “%{room}” on my map. That’s %{steps} done, and I saw the whole thing.',
      middle:
        'People think the cleaning is the hard part. It’s the bit just before, when you’re still sitting down. You did that bit too.',
      closing: 'I know it’s odd for a dust bunny to be this pleased. My family has questions.',
    },
    2: {
      title: 'Page one',
      opening:
        'I’ve started a notebook. Page one says “%{room}” at the top, then “%{chore}” in my best handwriting, then %{steps} with a big check mark.',
      middle:
        'There’s no hurry to fill the rest. One page is already a notebook with something in it.',
      closing:
        'I tried to draw you as well. It came out as a heroic potato, but the spirit is right.',
    },
    3: {
      title: 'So that’s how you do it',
      opening:
        'We’ll always have “%{chore}” as our first job together, and “%{room}” had the honor of hosting. You did %{steps}. I supervised.',
      middle:
        'You didn’t have to feel ready, or do the whole home. You did the thing in front of you, and that turns out to be the entire trick.',
      closing: 'I held the broom throughout. I think we can agree it helped.',
    },
    4: {
      title: 'I told everyone',
      opening:
        'News from “%{room}” travels fast. You did %{steps} of “%{chore}” and I had told the whole attic before you sat down.',
      middle:
        'A first try is a big thing, even when the job is small. It was an idea, and you turned it into something you can point at.',
      closing: 'The spider said nothing, but she did clap. It took a while.',
    },
    5: {
      title: 'A small plaque',
      opening:
        'I’ve put up a plaque in “%{room}” to mark the occasion. It reads: “%{chore}” was finished here, in %{steps}, by someone I like.',
      middle:
        'Nothing had to be perfect. You began, and then there was a bit less to do. That deserves a plaque.',
      closing: 'You may not spot it. It’s the size of a lentil. It is a lentil.',
    },
    6: {
      title: 'Hello from the attic',
      opening:
        'I was hoping for a reason to write, and then you went into “%{room}” and did %{steps} of “%{chore}” just like that.',
      middle:
        'Here’s how I work. I notice what you did, and I make a fuss about it. That’s the whole arrangement.',
      closing: 'Please excuse any fluff in the envelope. It’s how I sign important things.',
    },
  },
  comeback: {
    1: {
      title: 'Both ears up',
      opening:
        'I heard footsteps in “%{room}” and both my ears went up. Then you did %{steps} of “%{chore}” as if it were nothing.',
      middle:
        'It wasn’t nothing. Starting from a standstill is the hardest kind of starting, and you did it anyway.',
      closing: 'I was so pleased that I had to go and lie down in a mitten.',
    },
    2: {
      title: 'A good place to begin',
      opening:
        'You picked “%{chore}” and did %{steps}, and the whole of “%{room}” seemed to sit up a little straighter.',
      middle:
        'There’s no right order and no schedule here. Wherever you begin is the right place, and this was a lovely one.',
      closing: 'I’ve marked the spot by lying on it. You may want to brush it off.',
    },
    3: {
      title: 'My favorite sound',
      opening:
        'My favorite sound is someone puttering around, and it came from “%{room}” while you did %{steps} of “%{chore}” with me.',
      middle: 'Life gets full. You still found a corner of it for making your home kinder to you.',
      closing: 'My second favorite sound is toast. It isn’t close.',
    },
    4: {
      title: 'The door is always open',
      opening:
        'In you came, straight to “%{room}” with “%{chore}” in mind. I counted %{steps} done, and I counted twice for the pleasure of it.',
      middle:
        'Any ordinary day can be the one when you get going. You don’t need a Monday for it. I’ve seen you.',
      closing: 'The door really is always open, by the way. I can’t reach the handle.',
    },
    5: {
      title: 'Good to see you',
      opening:
        'I had a speech ready, but you were already in “%{room}” doing “%{chore}” and I didn’t like to interrupt. You did %{steps}.',
      middle:
        'The short version: I’m glad you’re here. I’d have been glad if you had only come to say hello.',
      closing: 'The long version has a dance in it. Another time.',
    },
    6: {
      title: 'A change in the weather',
      opening:
        'Here is the forecast for “%{room}” and nearby areas: bright spells, following %{steps} of “%{chore}” by a local resident.',
      middle:
        'One small job can change how a whole home feels. I hope some of that reached you, too.',
      closing: 'Outlook: light fluff, drifting toward you, very proud.',
    },
  },
  streak: {
    1: {
      title: 'You keep showing up',
      opening:
        'You did %{steps} of “%{chore}” while I cheered from a corner of “%{room}” in a small voice. That made %{weeks} in a row.',
      middle:
        'A week with one small job in it counts exactly as much as a big one. I checked the rules. I also wrote them.',
      closing: 'I sat there afterward and admired your work until my foot fell asleep.',
    },
    2: {
      title: 'That makes %{weeks}',
      opening:
        'Somewhere in “%{room}” is a wall where I keep a tally. When you did %{steps} of “%{chore}” I got to add a mark: %{weeks} running.',
      middle:
        'Those weeks weren’t all alike, and you found a little time in each of them. They’re yours to keep, whatever comes next.',
      closing: 'The tally is in chalk. So, now, is most of my face.',
    },
    3: {
      title: 'A scientific finding',
      opening:
        'After %{weeks} of study, I can report that you cleaned in every one. The latest evidence is “%{chore}” (%{steps}, observed in “%{room}” by me).',
      middle:
        'My conclusion is that you’re someone who does this. Not perfectly, not all day, just really.',
      closing: 'The paper was reviewed by a moth. He ate the best part.',
    },
    4: {
      title: 'A medal for %{weeks}',
      opening:
        'For %{steps} of “%{chore}” in the region of “%{room}” and %{weeks} in a row overall, I award you this medal.',
      middle:
        'It isn’t for having a spotless home. It’s for coming back to an ordinary one, which is much more impressive.',
      closing: 'The medal is a button. If a shirt of yours is short of one, that’s a coincidence.',
    },
    5: {
      title: 'A row at a time',
      opening:
        'I knit one row for each week you clean. Thanks to %{steps} of “%{chore}” in “%{room}” I have now knitted for %{weeks} straight.',
      middle:
        'No single row looks like much. Then you hold it up, and it has quietly become something warm.',
      closing: 'It was going to be a scarf for you. At my size, expect a ring.',
    },
    6: {
      title: 'Front page news',
      opening:
        'The Attic Gazette leads with you: %{weeks} in a row, sealed in “%{room}” with %{steps} of “%{chore}” before a crowd of one.',
      middle:
        'The editor notes that nobody made you do it, and that you might like to feel good about it for a minute.',
      closing: 'I am the editor. I was also the crowd.',
    },
  },
  roomDone: {
    1: {
      title: 'A postcard for you',
      opening:
        'Greetings from “%{room}” (I’m here on vacation). I booked as soon as I heard what %{steps} of “%{chore}” had done for the place.',
      middle:
        'Some rooms are harder to walk into than others. You walked in, and left it nicer than you found it.',
      closing: 'The views are excellent. Wish you were here, which, conveniently, you are.',
    },
    2: {
      title: 'The room says thank you',
      opening:
        'I’m writing on behalf of “%{room}” because rooms can’t hold a pen. It wants to thank you for %{steps} of “%{chore}” and for the company.',
      middle: 'It says it didn’t need everything done. It just liked being picked.',
      closing: 'It also creaked something I couldn’t translate, but the tone was fond.',
    },
    3: {
      title: 'An expedition',
      opening:
        'Explorer’s log. We reached “%{room}” in good spirits and completed %{steps} of “%{chore}” with no loss of socks.',
      middle:
        'A job can look enormous from the doorway. You went and stood next to it, where it’s only its actual size.',
      closing: 'I planted a flag. If you find a toothpick, please salute.',
    },
    4: {
      title: 'Five stars',
      opening:
        'My review of “%{room}” following %{steps} of “%{chore}” by the management: five stars. Would roll through again.',
      middle:
        'You could have picked an easier spot, and you picked this one. Next time you pass it, take a second to look. You did that.',
      closing: 'I wanted to give six stars, but the form wouldn’t let me.',
    },
    5: {
      title: 'My cousins have moved',
      opening:
        'Some cousins of mine were staying in “%{room}” until you did %{steps} of “%{chore}” and they felt the call of the open road.',
      middle:
        'Don’t worry, they love to travel. And that bit of your home is all yours now, as it was meant to be.',
      closing: 'They asked me to say you were a marvelous host.',
    },
    6: {
      title: 'One less thing',
      opening:
        'You know how a job can hum at the back of your mind? You did %{steps} of “%{chore}” and now “%{room}” is a little quieter.',
      middle: 'You don’t have to fill the quiet with another job. You’re allowed to just have it.',
      closing: 'If you still hear humming, that’s me. I do it when I’m proud.',
    },
  },
};
