import type { AxiosInstance } from 'axios';

import type { GeneratedPlan, GeneratePlanRequest, PlanReportRequest } from './generated';

export const GENERATION_TIMEOUT_MS = 30_000;

export async function fetchGeneratedPlan(
  client: AxiosInstance,
  body: GeneratePlanRequest,
  idempotencyKey: string,
): Promise<GeneratedPlan> {
  const response = await client.post<GeneratedPlan>('/plans/generate', body, {
    headers: { 'Idempotency-Key': idempotencyKey },
    timeout: GENERATION_TIMEOUT_MS,
  });
  return response.data;
}

export async function sendPlanReport(
  client: AxiosInstance,
  body: PlanReportRequest,
): Promise<void> {
  await client.post('/plans/report', body);
}
