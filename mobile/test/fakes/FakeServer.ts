import { AxiosError, type AxiosAdapter } from 'axios';

import type { Account, ErrorCode } from '../../src/api/generated';
import { createPullPage, SYNC_EPOCH } from './pullPage';

export interface FakeRequest {
  /** Method and path, as in `POST /plans/generate`. */
  route: string;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each handler knows its body
  body: any;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
}

interface FakeReply {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type Handler = (request: FakeRequest) => FakeReply | Promise<FakeReply>;

export const VALID_CODE = '123456';

export function createErrorReply(status: number, code: ErrorCode): FakeReply {
  return { status, data: { code, message: `Fake ${code}` } };
}

/** Answers the app's requests in process. Its backup accepts every push and stays empty. */
export class FakeServer {
  readonly requests: FakeRequest[] = [];
  isReachable = true;
  hasBackup = false;
  private readonly handlers: { route: string | RegExp; handler: Handler }[] = [];

  constructor(public account: Account) {
    this.setHandler('POST /auth/email/request', () => ({ status: 204 }));
    this.setHandler('POST /auth/email/verify', ({ body }) =>
      body.code === VALID_CODE
        ? { status: 200, data: this.createSignInResult() }
        : createErrorReply(400, 'invalid_code'),
    );
    this.setHandler('POST /auth/refresh', () => ({
      status: 200,
      data: { accessToken: 'refreshed-access-token' },
    }));
    this.setHandler('POST /auth/sign-out', () => ({ status: 204 }));
    this.setHandler('GET /sync', () => ({ status: 200, data: createPullPage() }));
    this.setHandler('POST /sync', () => ({
      status: 200,
      data: { syncEpoch: SYNC_EPOCH, refusals: [] },
    }));
    this.setHandler(/^DELETE \/rooms\//, () => ({ status: 204 }));
    this.setHandler('GET /account', () => ({ status: 200, data: this.account }));
    this.setHandler('PATCH /account', ({ body }) => {
      this.account = { ...this.account, ...body };
      return { status: 200, data: this.account };
    });
  }

  /** The newest handler that matches a route answers it. */
  setHandler(route: string | RegExp, handler: Handler) {
    this.handlers.unshift({ route, handler });
  }

  getRequests(route: string | RegExp) {
    return this.requests.filter((request) => matchesRoute(route, request));
  }

  createSignInResult() {
    const { account } = this;
    const tokens = { accessToken: `access-${account.id}`, refreshToken: `refresh-${account.id}` };
    return { account, hasBackup: this.hasBackup, ...tokens };
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params ?? {},
      headers: config.headers.toJSON(),
    };
    this.requests.push(request);
    const match = this.handlers.find(({ route }) => matchesRoute(route, request));
    const reply = (await match?.handler(request)) ?? createErrorReply(404, 'not_found');
    const { status, data, headers = {} } = reply;

    const response = { status, data, statusText: '', headers, config };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_REQUEST, config, null, response);
  };
}

function matchesRoute(route: string | RegExp, request: FakeRequest) {
  return typeof route === 'string' ? route === request.route : route.test(request.route);
}
