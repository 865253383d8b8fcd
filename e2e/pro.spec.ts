import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { listPlayingAudio, recordAudioElements } from './support/audio.ts';
import { expect, test } from './support/fixtures.ts';
import { addRoom, completeStep, getButton, getText, signIn } from './support/flows.ts';

const FREE_PLAN_COUNT = 3;
const CHORE_TEXT = 'wipe stovetop';

async function expectPlayingAudio(page: Page, expectedAudio: object[]): Promise<void> {
  await expect.poll(() => listPlayingAudio(page), { intervals: [100] }).toEqual(expectedAudio);
}

test('a free user hits the limit, subscribes, hears Voice and lapses to ambient', async ({
  page,
  email,
  api,
}) => {
  const getMode = (name: string) => page.getByRole('radio', { name });
  const choreField = page.getByRole('textbox', { name: 'Chore' });
  await recordAudioElements(page);

  await test.step('a free account gets three plans and no voice', async () => {
    for (let planIndex = 0; planIndex < FREE_PLAN_COUNT; planIndex += 1) {
      const response = await api.post('/plans/generate', {
        data: { text: CHORE_TEXT, roomName: 'Kitchen' },
        headers: { 'Idempotency-Key': randomUUID() },
      });
      await expect(response).toBeOK();
    }
    expect((await api.post('/voice/clips', { data: { text: 'Hello' } })).status()).toBe(402);
  });

  await test.step('the fourth plan opens the Paywall', async () => {
    await signIn(page, email);
    await addRoom(page, 'Kitchen');
    await getButton(page, 'What needs cleaning?').click();
    await choreField.fill(CHORE_TEXT);
    await getButton(page, 'Make my plan').click();
    await expect(getText(page, 'Tidytuft Pro')).toBeVisible();
  });

  await test.step('a purchase returns to the typed chore, and the server grants Pro', async () => {
    await getButton(page, /^Subscribe for/).click();
    await getButton(page, 'Continue').click();
    await expect(choreField).toHaveValue(CHORE_TEXT);
    expect(await (await api.get('/account')).json()).toMatchObject({ isPro: true });
    await getButton(page, 'Make my plan').click();
    await expect(getButton(page, 'Add a step')).toBeVisible();
  });

  await test.step('the session starts with the scene’s sound and video', async () => {
    await getButton(page, 'Start').click();
    await expectPlayingAudio(page, [{ kind: 'loop', volume: 1 }]);
    await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0);
  });

  await test.step('Voice plays the server’s clip of the step over a lowered loop', async () => {
    const clipResponse = page.waitForResponse(
      (response) =>
        response.url().endsWith('/voice/clips') && response.request().method() === 'POST',
    );
    await getMode('Voice').click();
    const response = await clipResponse;
    expect(response.headers()['content-type']).toBe('audio/wav');
    const { text } = response.request().postDataJSON() as { text: string };
    await expect(getText(page, text)).toBeVisible();
    await expectPlayingAudio(page, [
      { kind: 'loop', volume: 0.3 },
      { kind: 'clip', volume: 1 },
    ]);
  });

  await test.step('a lapse on the server continues the session in ambient', async () => {
    await getButton(page, 'Dev menu').click();
    await getButton(page, 'Make Pro lapse').click();
    await expect(getText(page, /^Voice needs Pro/)).toBeVisible();
    await expect(getMode('Ambient')).toBeChecked();
    await completeStep(page);
    await expectPlayingAudio(page, [{ kind: 'loop', volume: 1 }]);
  });

  await test.step('Pause stops the sound', async () => {
    await getButton(page, 'Pause').click();
    await expectPlayingAudio(page, []);
  });
});
