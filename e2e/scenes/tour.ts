import type { APIRequestContext, Page } from '@playwright/test';

export type SceneContext = { page: Page; email: string; api: APIRequestContext };

/** The scenes of one account, by name. Each function starts from the previous scene's state. */
export type Tour = Record<string, (context: SceneContext) => Promise<void>>;
