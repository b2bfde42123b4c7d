import type { ReactElement } from 'react';
import { groupBy } from '../../../../domain/shared/groupBy';
import { AppText } from '../../atoms/Common/AppText';

interface Props {
  caveats: readonly { name: string; caveat: string }[];
}

/** The footnote of a printed list: each caveat once, with the names that it applies to. */
export function PrintCaveats({ caveats }: Props): ReactElement | null {
  if (caveats.length === 0) return null;
  const notes = [...groupBy(caveats, ({ caveat }) => caveat)].map(
    ([caveat, entries]) => `${entries.map(({ name }) => name).join(', ')}: ${caveat}`,
  );
  return <AppText variant="footnote">{`* ${notes.join('; ')}`}</AppText>;
}
