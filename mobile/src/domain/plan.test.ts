import { parseMinutes, parsePlanContent } from './plan';

it.each([
  ['05', 5],
  [' 5 ', 5],
  ['60', 60],
  ['0', null],
  ['61', null],
  ['2.5', null],
  ['1e1', null],
  ['', null],
])('parses the minutes %j as %s', (text, expectedMinutes) => {
  expect(parseMinutes(text)).toBe(expectedMinutes);
});

it.each([0, 16])('rejects a plan of %i steps', (stepCount) => {
  const steps = Array.from({ length: stepCount }, () => ({ text: 'Wipe', estMinutes: 1 }));

  expect(() => parsePlanContent({ title: 'Sink', steps })).toThrow('step count must be 1-15');
});
