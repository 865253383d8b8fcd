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
}

/** A saved plan, or a starter plan in a room that has no copy of it. */
export interface PlanCandidate extends Omit<SavedPlan, 'id' | 'roomId'> {
  key: string;
  source: PlanSource;
  room: CandidateRoom;
  keywords: string[];
  /** True for a starter plan, or its copy, that is not written for this room's type. */
  isGeneric: boolean;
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
  };
}

function createStarterCandidate(
  room: CandidateRoom,
  plan: StarterPlan,
  lastCompletedOn: LocalDate | null,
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
    lastCompletedOn,
    isGeneric: plan.roomType !== room.icon,
  };
}

/** Maps a starter plan's id to the latest completion of its copies, in any room. */
function mapStarterCompletions(plans: SavedPlan[]): Map<string, LocalDate> {
  const dates = new Map<string, LocalDate>();
  for (const { starterId, lastCompletedOn } of plans) {
    if (starterId === null || lastCompletedOn === null) continue;
    if (lastCompletedOn > (dates.get(starterId) ?? '')) dates.set(starterId, lastCompletedOn);
  }
  return dates;
}

/** Returns each room's saved plans, followed by its remaining starter plans. */
export function createPlanCandidates(rooms: CandidateRoom[], plans: SavedPlan[]): PlanCandidate[] {
  const completions = mapStarterCompletions(plans);
  return rooms.flatMap((room) => {
    const savedPlans = plans.filter((plan) => plan.roomId === room.id);
    const copiedIds = new Set(savedPlans.map((plan) => plan.starterId));
    const starterPlans = listStarterPlans(room.icon).filter(({ id }) => !copiedIds.has(id));
    return [
      ...savedPlans.map((plan) => createSavedCandidate(room, plan)),
      ...starterPlans.map((plan) =>
        createStarterCandidate(room, plan, completions.get(plan.id) ?? null),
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
