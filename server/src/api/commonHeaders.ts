/**
 * The security and CORS headers of every response. Those that only concern documents or obsolete
 * browsers are left out, since they would outweigh a small response.
 */
export const COMMON_HEADERS = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'Data-Source, ETag, Retry-After',
} as const;
