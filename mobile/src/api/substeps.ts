import type { AxiosInstance } from 'axios';

import type { GeneratedSubsteps, GenerateSubstepsRequest } from './generated';

export async function generateSubsteps(
  client: AxiosInstance,
  request: GenerateSubstepsRequest,
): Promise<string[]> {
  return (await client.post<GeneratedSubsteps>('/plans/substeps', request)).data.substeps;
}
