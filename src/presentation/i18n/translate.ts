import { i18n, type MessageDescriptor } from '@lingui/core';

/** The active language's text for a message that `msg` declared at module level. */
export function translate(message: MessageDescriptor): string {
  return i18n.t(message);
}
