import catalog from '../../../backend/plan_generation/starter_plans.json';
import type { PlanContent } from './plan';
import type { RoomType } from './roomType';

export interface StarterPlan extends PlanContent {
  id: string;
  roomType: RoomType;
  /** True if the plan needs something that many homes lack, such as a tub or a slow drain. */
  isSituational?: boolean;
  /** Search terms in addition to the title. */
  keywords: string[];
}

/** The server's tests validate the catalog's limits and product safety. */
const STARTER_PLANS = catalog as StarterPlan[];
const STARTER_PLANS_BY_ID = new Map(STARTER_PLANS.map((plan) => [plan.id, plan]));

export function findStarterPlan(starterId: string): StarterPlan | null {
  return STARTER_PLANS_BY_ID.get(starterId) ?? null;
}

/** Returns the plans written for `roomType`, then those that suit any room. */
export function listStarterPlans(roomType: RoomType): StarterPlan[] {
  const roomTypes = new Set<RoomType>([roomType, 'generic']);
  return [...roomTypes].flatMap((type) => STARTER_PLANS.filter((plan) => plan.roomType === type));
}
