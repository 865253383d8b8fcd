import type { CandidateRoom, SavedPlan } from '../src/domain/planCandidates';
import type { RoomType } from '../src/domain/roomType';

/** The room's id and name are its type. */
export function createCandidateRoom(
  icon: RoomType,
  lastCleanedOn: string | null = '2027-01-11',
): CandidateRoom {
  return { id: icon, name: icon, icon, createdOn: '2026-10-01', lastCleanedOn };
}

/** A plan of the room `kitchen`, whose id is its title. */
export function createSavedPlan(title: string, overrides: Partial<SavedPlan> = {}): SavedPlan {
  return {
    id: title,
    roomId: 'kitchen',
    title,
    starterId: null,
    stepCount: 3,
    totalMinutes: 7,
    recurrenceDays: null,
    lastCompletedOn: null,
    lastAbandonedOn: null,
    ...overrides,
  };
}
