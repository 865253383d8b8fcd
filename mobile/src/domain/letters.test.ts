import {
  chooseTemplate,
  findDueLetter,
  getEarnedLetters,
  TEMPLATE_NUMBERS,
  type LetterTrigger,
  type TemplateNumber,
} from './letters';
import { addLocalDays } from './localDate';

const TODAY = '2027-01-13';

function getPastDates(...dayCounts: number[]) {
  return dayCounts.map((dayCount) => addLocalDays(TODAY, -dayCount));
}

function createLetterFixture(
  trigger: LetterTrigger,
  deliveredOn: string | null = null,
  createdAt = 0,
) {
  return { trigger, deliveredOn, createdAt };
}

describe('getEarnedLetters', () => {
  // Numbers are days before today.
  it.each`
    description                                  | home          | roomCleaned | roomCreated | expectedIds
    ${'the first session'}                       | ${[]}         | ${null}     | ${0}        | ${['firstClean:home']}
    ${'the first session, in an old room'}       | ${[]}         | ${null}     | ${14}       | ${['firstClean:home', 'comeback:never']}
    ${'a second session on the first day'}       | ${[0]}        | ${0}        | ${0}        | ${[]}
    ${'a room after 13 days'}                    | ${[13]}       | ${13}       | ${30}       | ${[]}
    ${'a room and the home after 14 days'}       | ${[14]}       | ${14}       | ${30}       | ${['comeback:2026-12-30']}
    ${'a room after 14 days, the home after 13'} | ${[13, 14]}   | ${14}       | ${30}       | ${['roomDone:kitchen:2026-12-30']}
    ${'a room never cleaned, 13 days old'}       | ${[1]}        | ${null}     | ${13}       | ${[]}
    ${'a room never cleaned, 14 days old'}       | ${[1]}        | ${null}     | ${14}       | ${['roomDone:kitchen:never']}
    ${'a second session in a 2-week streak'}     | ${[1, 7]}     | ${1}        | ${30}       | ${[]}
    ${'a room after 14 days in a second week'}   | ${[7]}        | ${null}     | ${14}       | ${['roomDone:kitchen:never', 'streak:2027-W02']}
    ${'a comeback despite a far future date'}    | ${[20, -400]} | ${20}       | ${30}       | ${['comeback:2026-12-24']}
    ${'a session after travelling west'}         | ${[20, -1]}   | ${20}       | ${30}       | ${['roomDone:kitchen:2026-12-24']}
  `('returns $expectedIds for $description', ({ home, roomCleaned, roomCreated, expectedIds }) => {
    const letters = getEarnedLetters({
      today: TODAY,
      cleanedDates: getPastDates(...home),
      room: {
        id: 'kitchen',
        createdOn: addLocalDays(TODAY, -roomCreated),
        lastCleanedOn: roomCleaned === null ? null : addLocalDays(TODAY, -roomCleaned),
      },
    });

    expect(letters.map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each([
    [2, [2]],
    [3, []],
    [4, [4]],
    [5, []],
    [7, []],
    [8, [8]],
    [9, []],
    [16, []],
  ])(
    'reports a streak that reaches %i weeks as the milestones %j',
    (weekCount, expectedWeekCounts) => {
      const dayCounts = Array.from({ length: weekCount - 1 }, (_, index) => 7 * (index + 1));

      const letters = getEarnedLetters({
        today: TODAY,
        cleanedDates: getPastDates(...dayCounts),
        room: { id: 'kitchen', createdOn: TODAY, lastCleanedOn: null },
      });

      expect(letters.map((letter) => letter.weekCount)).toEqual(expectedWeekCounts);
    },
  );
});

describe('chooseTemplate', () => {
  it.each([0, 1, 6, 14])('repeats no template until all were used, %i days apart', (interval) => {
    const usedNumbers: TemplateNumber[] = [];

    for (let index = 0; index < 12; index += 1) {
      usedNumbers.push(chooseTemplate(usedNumbers, addLocalDays(TODAY, index * interval)));
    }

    expect(usedNumbers.slice(0, 6).sort()).toEqual(TEMPLATE_NUMBERS);
    expect(usedNumbers.slice(6).sort()).toEqual(TEMPLATE_NUMBERS);
  });
});

describe('findDueLetter', () => {
  it.each<[LetterTrigger, LetterTrigger]>([
    ['firstClean', 'comeback'],
    ['comeback', 'streak'],
    ['streak', 'roomDone'],
  ])('delivers %s before an older %s', (firstTrigger, secondTrigger) => {
    const letters = [
      createLetterFixture(secondTrigger, null, 1),
      createLetterFixture(firstTrigger, null, 2),
    ];

    expect(findDueLetter(letters, TODAY)?.trigger).toBe(firstTrigger);
  });

  it('delivers the older of two letters of one trigger', () => {
    const letters = [
      createLetterFixture('roomDone', null, 2),
      createLetterFixture('roomDone', null, 1),
    ];

    expect(findDueLetter(letters, TODAY)?.createdAt).toBe(1);
  });

  it.each([
    ['yesterday', '2027-01-12', true],
    ['today', '2027-01-13', false],
    ['tomorrow, before travelling west', '2027-01-14', false],
    ['next year, under a wrong clock', '2028-01-13', true],
  ])('after a delivery dated %s (%s), a letter is due: %s', (_, deliveredOn, isDue) => {
    const letters = [createLetterFixture('firstClean', deliveredOn), createLetterFixture('streak')];

    expect(findDueLetter(letters, TODAY) !== null).toBe(isDue);
  });
});
