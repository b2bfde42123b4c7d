import type { Endpoint } from '../../../../server/src/providers/endpoint';
import { toBuffer } from './decode';

export interface SampleResponse {
  name: string;
  endpoint: Endpoint;
  target?: string;
  format: 'json' | 'xml' | 'xlsx' | 'csv';
  buildBody(): Promise<Buffer>;
}

export function defineSample(
  endpoint: Endpoint,
  variant: string,
  body: object | string,
  target?: string,
): SampleResponse {
  return {
    name: `${endpoint.provider} ${endpoint.dataset} (${variant})`,
    endpoint,
    target,
    format: typeof body === 'string' ? 'xml' : 'json',
    buildBody: async () => toBuffer(body),
  };
}

export function listCodes(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `X${index}`);
}
