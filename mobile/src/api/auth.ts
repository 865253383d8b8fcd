import type { AxiosInstance } from 'axios';

import type {
  AccessToken,
  AppleSignInRequest,
  SignInResult,
  VerifyEmailRequest,
} from './generated';

export async function requestEmailCode(client: AxiosInstance, email: string): Promise<void> {
  await client.post('/auth/email/request', { email });
}

export async function verifyEmailCode(
  client: AxiosInstance,
  body: VerifyEmailRequest,
): Promise<SignInResult> {
  return (await client.post<SignInResult>('/auth/email/verify', body)).data;
}

export async function verifyAppleCredential(
  client: AxiosInstance,
  body: AppleSignInRequest,
): Promise<SignInResult> {
  return (await client.post<SignInResult>('/auth/apple', body)).data;
}

export async function refreshAccessToken(
  client: AxiosInstance,
  refreshToken: string,
): Promise<string> {
  const response = await client.post<AccessToken>('/auth/refresh', { refreshToken });
  return response.data.accessToken;
}

export async function revokeRefreshToken(
  client: AxiosInstance,
  refreshToken: string,
): Promise<void> {
  await client.post('/auth/sign-out', { refreshToken });
}
