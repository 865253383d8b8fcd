import type { GeneratedPlan } from '../../src/api/generated';
import { createErrorReply, type FakeServer } from './FakeServer';

export const GENERATE_ROUTE = 'POST /plans/generate';

export const GENERATED_PLAN: GeneratedPlan = {
  title: 'Stovetop rescue',
  steps: [
    { text: 'Move the pans to the sink', estMinutes: 1 },
    { text: 'Spray the stovetop', estMinutes: 2 },
    { text: 'Wipe from back to front', estMinutes: 3 },
  ],
};

/** Answers `POST /plans/generate` with the server's quota and idempotency rules. */
export class FakePlanEndpoint {
  private readonly stateByKey = new Map<unknown, 'running' | 'completed'>();
  private gate = Promise.withResolvers<void>();

  constructor(private readonly server: FakeServer) {
    this.gate.resolve();
    server.setHandler(GENERATE_ROUTE, ({ headers }) =>
      this.generatePlan(headers['Idempotency-Key']),
    );
  }

  /** Keeps new generations running until `resume` is called. */
  pause() {
    this.gate = Promise.withResolvers();
  }

  resume() {
    this.gate.resolve();
  }

  getKeys() {
    return this.server.getRequests(GENERATE_ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  }

  private async generatePlan(key: unknown) {
    const { server, stateByKey } = this;
    if (stateByKey.get(key) === 'running') return createErrorReply(409, 'generation_in_progress');
    if (!stateByKey.has(key)) {
      if (server.account.aiPlansUsedThisMonth >= server.account.aiPlanLimit) {
        return createErrorReply(402, 'quota_exceeded');
      }
      stateByKey.set(key, 'running');
      await this.gate.promise;
      stateByKey.set(key, 'completed');
      const aiPlansUsedThisMonth = server.account.aiPlansUsedThisMonth + 1;
      server.account = { ...server.account, aiPlansUsedThisMonth };
    }
    return { status: 200, data: GENERATED_PLAN };
  }
}
