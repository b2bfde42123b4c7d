import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { createGenerationQuery } from '../../../../application/queries/generation';
import { groupIntervals } from '../../../../domain/generation/generation';
import { rollUpIntervals, type MixInterval } from '../../../../domain/generation/generationRollup';
import type { GenerationSample } from '../../../../domain/generation/GenerationSample';
import type { Country } from '../../../../domain/places/Country';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { GenerationHistorySource } from '../../../hooks/Generation/useGenerationHistory';
import { joinParts } from '../../../i18n/joinParts';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import { getCoverageNote } from '../../../presenters/Generation/coverage';
import { listComparedPeriods } from '../../../presenters/History/monthLabels';
import {
  arrangeMonthMixes,
  describeMonthMixes,
  tabulateMonthMixes,
} from '../../../presenters/History/monthMixFigures';
import { AppText } from '../../atoms/Common/AppText';
import { SideBySideTable } from '../../molecules/History/SideBySideTable';
import { MonthComparisonCard, type MonthChoice } from './MonthComparisonCard';

interface Props extends MonthChoice {
  country: Country;
  /** That of the five-year range. */
  source: GenerationHistorySource;
}

function listMixMeans(samples: readonly GenerationSample[]): MixInterval[] {
  return groupIntervals(samples).filter((mean): mean is MixInterval => mean.minutes !== null);
}

export function MonthMixCard({ country, source, ...choice }: Props): ReactElement {
  const formatter = useFormatter();
  return (
    <MonthComparisonCard
      {...choice}
      source={{
        months: source.generation,
        lastDate: source.lastEndedDate,
        createDailyQuery: (request) => createGenerationQuery(country.code, request),
        listMeans: listMixMeans,
        rollUp: rollUpIntervals,
      }}
      note={t`Shares of reported generation`}
      getFigure={(comparison) => describeMonthMixes(comparison, country, formatter)}
      getTable={(comparison) => tabulateMonthMixes(comparison, country, formatter)}
    >
      {(comparison) => (
        <>
          <SideBySideTable {...arrangeMonthMixes(comparison, formatter)} />
          {listComparedPeriods(comparison).map(
            ({ dates, mean: { incompleteReason } }) =>
              incompleteReason && (
                <AppText key={dates.from} variant="footnote">
                  {joinParts(
                    formatter.formatDate(dates.from, 'shortMonthYear'),
                    getQualifierLabel('incomplete'),
                    getCoverageNote(country, incompleteReason),
                  )}
                </AppText>
              ),
          )}
        </>
      )}
    </MonthComparisonCard>
  );
}
