import { eq } from 'drizzle-orm';

import type { Executor } from './database';
import { generationRequests } from './schema/generationRequests';

export type GenerationRequest = typeof generationRequests.$inferSelect;

export function listGenerationRequests(executor: Executor): Promise<GenerationRequest[]> {
  return executor.select().from(generationRequests).orderBy(generationRequests.createdAt);
}

export async function findGenerationRequest(
  executor: Executor,
  requestId: string,
): Promise<GenerationRequest | null> {
  const query = executor.select().from(generationRequests);
  return (await query.where(eq(generationRequests.id, requestId)).get()) ?? null;
}

export async function saveGenerationRequest(
  executor: Executor,
  request: GenerationRequest,
): Promise<void> {
  await executor
    .insert(generationRequests)
    .values(request)
    .onConflictDoUpdate({ target: generationRequests.id, set: request });
}

export async function deleteGenerationRequest(
  executor: Executor,
  requestId: string,
): Promise<void> {
  await executor.delete(generationRequests).where(eq(generationRequests.id, requestId));
}
