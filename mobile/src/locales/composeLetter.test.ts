import { LETTER_TRIGGERS, TEMPLATE_NUMBERS } from '../domain/letters';
import { composeLetter } from './composeLetter';

const FACTS = {
  roomName: '子供部屋 %{chore}',
  planTitle: '<b>$& it!</b>',
  stepCount: 1,
  weekCount: 4,
} as const;

const TEMPLATES = LETTER_TRIGGERS.flatMap((trigger) =>
  TEMPLATE_NUMBERS.map((number) => [trigger, number] as const),
);

it.each(TEMPLATES)(
  '%s %i quotes the room and chore as typed, and counts the steps',
  (trigger, number) => {
    const { body } = composeLetter(trigger, number, FACTS);

    expect(body).toContain('“子供部屋 %{chore}”');
    expect(body).toContain('“<b>$& it!</b>”');
    expect(body).toMatch(/\b1 step\b/);
  },
);

it.each(TEMPLATES)('%s %i stays true when it is delivered on a later day', (trigger, number) => {
  const { title, body } = composeLetter(trigger, number, FACTS);

  expect(`${title} ${body}`).not.toMatch(/today|tonight|yesterday|this (morning|week)/i);
});

it.each(TEMPLATE_NUMBERS)('streak %i names the week count', (number) => {
  expect(composeLetter('streak', number, FACTS).body).toContain('four weeks');
});

it.each(TEMPLATE_NUMBERS)('comeback %i is true after the first session ever', (number) => {
  const { title, body } = composeLetter('comeback', number, FACTS);

  expect(`${title} ${body}`).not.toMatch(/\b(again|back|away|missed|kept|catching up)\b/i);
});
