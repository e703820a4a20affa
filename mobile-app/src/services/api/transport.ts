import type { ErrorReply } from '@pista-b/core/api';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { Outcome, Problem } from './problem';

const TIMEOUT_MS = 15_000;
const NO_CONTENT = 204;

export type Transport = <Data>(request: AxiosRequestConfig) => Promise<Outcome<Data>>;

function problemOf(error: unknown): Problem {
  const response = isAxiosError<Partial<ErrorReply> | null>(error) && error.response;
  if (!response) return 'offline';
  return response.data?.error?.code ?? (response.status === 401 ? 'signed_out' : 'unavailable');
}

export const httpTransport =
  (baseURL: string, timeout = TIMEOUT_MS): Transport =>
  async <Data>(request: AxiosRequestConfig): Promise<Outcome<Data>> => {
    try {
      const { data, status } = await axios.request<Data>({ baseURL, timeout, ...request });
      // A success that is not JSON comes from a Wi-Fi portal, not from our server.
      const ours = status === NO_CONTENT || typeof data === 'object';
      return ours ? { ok: true, data } : { ok: false, problem: 'offline' };
    } catch (error) {
      return { ok: false, problem: problemOf(error) };
    }
  };
