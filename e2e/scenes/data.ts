import { randomUUID } from 'node:crypto';
import { expect, type APIRequestContext } from '@playwright/test';

export const HISTORY_EMAIL = 'history@tidytuft.test';

const ROOMS = [
  { name: 'Kitchen', icon: 'kitchen' },
  { name: 'Bathroom', icon: 'bathroom' },
  { name: 'Bedroom', icon: 'bedroom' },
  { name: 'Living room', icon: 'living-room' },
  { name: 'Office', icon: 'office' },
  { name: 'Laundry', icon: 'laundry' },
  { name: 'Hallway', icon: 'hallway' },
  { name: 'Garage', icon: 'generic' },
];
const FREE_PLAN_COUNT = 3;
const FILLER = 'Wash everything underneath the windowsill with warm water and a microfiber cloth. ';

function createText(length: number): string {
  return `${FILLER.repeat(length).slice(0, length - 1)}s`;
}

/** Each has the maximum length of its field. */
export const LONGEST_TEXTS = {
  roomName: 'Grandmother’s downstairs sewing workshop',
  planTitle: 'Reorganize the overflowing cupboards underneath the stairway',
  stepText: createText(200),
  choreText: createText(300),
  checkInNote: createText(280),
};

async function pushRecords(api: APIRequestContext, records: object): Promise<void> {
  const response = await api.post('/sync', { data: { records, deletedPlanIds: [] } });
  expect(await response.json()).toMatchObject({ refusals: [] });
}

function createRecordFields(index = 0): { id: string; createdAt: number; updatedAt: number } {
  const timestamp = Date.now() + index;
  return { id: randomUUID(), createdAt: timestamp, updatedAt: timestamp };
}

export async function pushRooms(api: APIRequestContext, roomCount: number): Promise<void> {
  const rooms = Array.from({ length: roomCount }, (_, index) => {
    const { name, icon } = ROOMS[index % ROOMS.length]!;
    const suffix = index < ROOMS.length ? '' : ` ${Math.floor(index / ROOMS.length) + 1}`;
    return { ...createRecordFields(index), name: name + suffix, icon };
  });
  await pushRecords(api, { room: rooms });
}

/** Pushes one room with one plan, both at every limit. */
export async function pushLongestPlan(api: APIRequestContext): Promise<void> {
  const room = { ...createRecordFields(), name: LONGEST_TEXTS.roomName, icon: 'generic' };
  const step = { text: LONGEST_TEXTS.stepText, estMinutes: 60 };
  const plan = {
    ...createRecordFields(),
    roomId: room.id,
    title: LONGEST_TEXTS.planTitle,
    sourcePrompt: LONGEST_TEXTS.choreText,
    steps: Array.from({ length: 15 }, () => step),
    origin: 'generated',
    starterId: null,
    recurrenceDays: 3,
    isDraft: false,
  };
  await pushRecords(api, { room: [room], plan: [plan] });
}

export async function exhaustFreePlans(api: APIRequestContext): Promise<void> {
  for (let planIndex = 0; planIndex < FREE_PLAN_COUNT; planIndex += 1) {
    const response = await api.post('/plans/generate', {
      data: { text: 'wipe stovetop', roomName: 'Kitchen' },
      headers: { 'Idempotency-Key': randomUUID() },
    });
    await expect(response).toBeOK();
  }
}
