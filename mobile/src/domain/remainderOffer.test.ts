import { isRemainderOffered } from './remainderOffer';

it.each([
  ['2027-01-12', '2027-01-13', true],
  ['2027-01-07', '2027-01-12', true],
  ['2027-01-10', '2027-01-11', false],
  ['2027-01-06', '2027-01-13', false],
])(
  'a session left on %s and expired on %s is offered on January 13: %s',
  (lastActionOn, endedOn, expected) => {
    const session = {
      lastActionAt: new Date(`${lastActionOn}T10:00`).getTime(),
      endedAt: new Date(`${endedOn}T10:00`).getTime(),
    };

    expect(isRemainderOffered(session, '2027-01-13')).toBe(expected);
  },
);
