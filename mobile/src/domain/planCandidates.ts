import type { LocalDate } from './localDate';
import { getTotalMinutes } from './plan';
import type { Recurrence } from './recurrence';
import type { RoomType } from './roomType';
import { findStarterPlan, listStarterPlans, type StarterPlan } from './starterPlans';

export type PlanSource =
  { type: 'plan'; planId: string } | { type: 'starter'; starterId: string; roomId: string };

export interface CandidateRoom {
  id: string;
  name: string;
  icon: RoomType;
  createdOn: LocalDate;
  lastCleanedOn: LocalDate | null;
}

export interface SavedPlan extends Recurrence {
  id: string;
  roomId: string;
  title: string;
  starterId: string | null;
  stepCount: number;
  totalMinutes: number;
  /** The latest day on which a session of this plan was quit, wholly skipped or expired. */
  lastAbandonedOn: LocalDate | null;
}

type HistoryField = 'lastCompletedOn' | 'lastAbandonedOn';

/** A saved plan, or a starter plan in a room that has no copy of it. */
export interface PlanCandidate extends Omit<SavedPlan, 'id' | 'roomId'> {
  key: string;
  source: PlanSource;
  room: CandidateRoom;
  keywords: string[];
  /** True for a starter plan, or its copy, that is not written for this room's type. */
  isGeneric: boolean;
  /** False once a copy is completed, which shows that the plan applies to this home. */
  isSituational: boolean;
}

function createSavedCandidate(room: CandidateRoom, plan: SavedPlan): PlanCandidate {
  const starterPlan = plan.starterId === null ? null : findStarterPlan(plan.starterId);
  return {
    ...plan,
    key: plan.id,
    source: { type: 'plan', planId: plan.id },
    room,
    keywords: starterPlan?.keywords ?? [],
    isGeneric: starterPlan !== null && starterPlan.roomType !== room.icon,
    isSituational: starterPlan?.isSituational === true && plan.lastCompletedOn === null,
  };
}

function createStarterCandidate(
  room: CandidateRoom,
  plan: StarterPlan,
  history: Pick<SavedPlan, HistoryField>,
): PlanCandidate {
  return {
    key: `${room.id}/${plan.id}`,
    source: { type: 'starter', starterId: plan.id, roomId: room.id },
    room,
    title: plan.title,
    keywords: plan.keywords,
    starterId: plan.id,
    stepCount: plan.steps.length,
    totalMinutes: getTotalMinutes(plan.steps),
    recurrenceDays: null,
    ...history,
    isGeneric: plan.roomType !== room.icon,
    isSituational: plan.isSituational ?? false,
  };
}

/** Maps a starter plan's id to the latest `field` of its copies, in any room. */
function mapLatestDates(plans: SavedPlan[], field: HistoryField): Map<string, LocalDate> {
  const dates = new Map<string, LocalDate>();
  for (const { starterId, [field]: date } of plans) {
    if (starterId === null || date === null) continue;
    if (date > (dates.get(starterId) ?? '')) dates.set(starterId, date);
  }
  return dates;
}

/** Returns each room's saved plans, followed by its remaining starter plans. */
export function createPlanCandidates(rooms: CandidateRoom[], plans: SavedPlan[]): PlanCandidate[] {
  const completions = mapLatestDates(plans, 'lastCompletedOn');
  const abandonments = mapLatestDates(plans, 'lastAbandonedOn');
  const plansByRoomId = new Map(rooms.map(({ id }): [string, SavedPlan[]] => [id, []]));
  for (const plan of plans) plansByRoomId.get(plan.roomId)?.push(plan);
  return rooms.flatMap((room) => {
    const savedPlans = plansByRoomId.get(room.id) ?? [];
    const copiedIds = new Set(savedPlans.map((plan) => plan.starterId));
    const starterPlans = listStarterPlans(room.icon).filter(({ id }) => !copiedIds.has(id));
    return [
      ...savedPlans.map((plan) => createSavedCandidate(room, plan)),
      ...starterPlans.map((plan) =>
        createStarterCandidate(room, plan, {
          lastCompletedOn: completions.get(plan.id) ?? null,
          lastAbandonedOn: abandonments.get(plan.id) ?? null,
        }),
      ),
    ];
  });
}

/** Keeps only the first occurrence of a starter plan that several rooms offer or hold. */
export function removeRepeatedStarters(candidates: PlanCandidate[]): PlanCandidate[] {
  const starterIds = new Set<string | null>();
  return candidates.filter(({ source, starterId }) => {
    const isRepeated = source.type === 'starter' && starterIds.has(starterId);
    starterIds.add(starterId);
    return !isRepeated;
  });
}
