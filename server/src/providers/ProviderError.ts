/**
 * - `transient`: the same request may succeed soon.
 * - `rate-limited`: the provider asks for a pause.
 * - `permanent`: a setting or this code has to change first.
 */
export type ProviderErrorKind = 'transient' | 'rate-limited' | 'permanent';

/** A response that holds no usable data. The message is one line, and is safe to log and to publish. */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';

  constructor(
    readonly kind: ProviderErrorKind,
    message: string,
  ) {
    super(message);
  }
}
