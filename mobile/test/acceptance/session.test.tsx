import { screen } from '@testing-library/react-native';

import {
  completeSessionFixture,
  createPlanFixture,
  createStepFixtures,
  startSessionFixture,
} from '../factories';
import { renderApp } from '../renderApp';
import { finishSessionWithoutPhoto, pressSessionButton } from '../session';
import { createSignedInDevice } from '../TestDevice';

it('check 4: two of five steps take the house from state 5 to state 3', async () => {
  const { device, scope } = await createSignedInDevice({ now: '2027-01-13T10:00' });
  const planId = await createPlanFixture(scope);
  await completeSessionFixture(scope, planId, '2026-12-20T10:00');
  await startSessionFixture(scope, planId);
  await renderApp(device);
  await screen.findByRole('img', { name: 'Your home: Gloriously chaotic' });

  await pressSessionButton('Done');
  await pressSessionButton('Done');

  expect(await screen.findByRole('img', { name: 'Your home: Lived in' })).toBeOnTheScreen();
});

it('check 6: two sessions in the week after a counted week make a streak of 2', async () => {
  const { device, scope } = await createSignedInDevice({ now: '2027-01-13T10:00' });
  const planId = await createPlanFixture(scope, { steps: createStepFixtures(1) });
  await completeSessionFixture(scope, planId, '2027-01-06T10:00');
  await completeSessionFixture(scope, planId, '2027-01-11T10:00');
  await startSessionFixture(scope, planId);
  await renderApp(device);

  await finishSessionWithoutPhoto();

  expect(await screen.findByText('2 weeks in a row')).toBeOnTheScreen();
});

it('check 7: a session after a missed week resets the streak and keeps the best', async () => {
  const { device, scope } = await createSignedInDevice({ now: '2027-01-13T10:00' });
  const planId = await createPlanFixture(scope, { steps: createStepFixtures(1) });
  await completeSessionFixture(scope, planId, '2026-12-23T10:00');
  await completeSessionFixture(scope, planId, '2026-12-30T10:00');
  await startSessionFixture(scope, planId);
  await renderApp(device);

  await finishSessionWithoutPhoto();

  expect(await screen.findByText('Week 1 of your streak')).toBeOnTheScreen();
  expect(screen.getByText('Best: 2 weeks')).toBeOnTheScreen();
});
