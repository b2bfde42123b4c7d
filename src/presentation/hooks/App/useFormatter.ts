import { createContext, use } from 'react';
import type { Formatter } from '../../i18n/Formatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** In euros. It keeps its identity until the language, time zone or price unit changes. */
export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a LocaleProvider');
  return formatter;
}
