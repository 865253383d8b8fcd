import { screen } from '@testing-library/react-native';

import { createPlanFixture } from '../../../test/factories';
import { pressButton, selectOption } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createSignedInDevice } from '../../../test/TestDevice';
import { findPlan } from '../../db/plans';

async function setWeeklyRecurrence({ isDraft = false } = {}) {
  const { device, scope } = await createSignedInDevice();
  const planId = await createPlanFixture(scope, { isDraft });
  await renderApp(device);
  await pressButton('Kitchen');
  await pressButton(/^Counter reset/);
  await pressButton('Repeat');
  await selectOption('Weekly');
  await screen.findByText('Repeats weekly');
  return () => scope.database.read((executor) => findPlan(executor, planId));
}

it('shows the interval in Room Detail', async () => {
  await setWeeklyRecurrence();

  await pressButton('Back');

  expect(await screen.findByText('5 steps, 10 min, repeats weekly')).toBeOnTheScreen();
});

it('saves a draft that is given an interval', async () => {
  const loadPlan = await setWeeklyRecurrence({ isDraft: true });

  expect(await loadPlan()).toMatchObject({ recurrenceDays: 7, isDraft: false });
});

it('removes the interval', async () => {
  const loadPlan = await setWeeklyRecurrence();
  await pressButton('Repeats weekly');

  await selectOption('Never');

  await screen.findByText('Repeat');
  expect(await loadPlan()).toMatchObject({ recurrenceDays: null });
});
