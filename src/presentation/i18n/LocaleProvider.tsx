import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { FormatterContext } from '../hooks/App/useFormatter';
import { useServices } from '../hooks/App/useServices';
import { useLanguage } from '../hooks/Preferences/useLanguage';
import { usePreference } from '../hooks/Preferences/usePreference';
import { activateLanguage } from './activeLanguage';
import { createFormatter } from './Formatter';
import { resolveLocale } from './Language';

interface Props {
  children: ReactNode;
}

/** Activates the user's language, and provides the formatter that goes with it. */
export function LocaleProvider({ children }: Props): ReactElement {
  const { deviceStore } = useServices();
  const { language } = useLanguage();
  const locale = useStore(deviceStore, (state) => resolveLocale(language, state.regionCode));
  const timeZone = useStore(deviceStore, (state) => state.time.timeZone);
  const [priceUnit] = usePreference('priceUnitFirst');

  const formatter = useMemo(() => {
    // Messages are read while the children render, so an effect would run too late.
    activateLanguage(language, locale);
    return createFormatter({ locale, timeZone, priceUnit });
  }, [language, locale, timeZone, priceUnit]);

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
