import type { ReactElement } from 'react';
import type { Country } from '../../../../domain/places/Country';
import { getCoverageNote } from '../../../presenters/Generation/mixFigures';
import { AppText } from '../../atoms/Common/AppText';

interface Props {
  country: Country;
}

/** Says what the sources miss. Empty where they miss nothing major. */
export function CoverageNote({ country }: Props): ReactElement | null {
  const note = getCoverageNote(country);
  return note === null ? null : <AppText variant="footnote">Incomplete. {note}</AppText>;
}
