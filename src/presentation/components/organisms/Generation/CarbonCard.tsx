import { t } from '@lingui/core/macro';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCarbonIntensity, type CarbonIntensity } from '../../../../domain/generation/carbon';
import { isIncomplete, type GenerationInterval } from '../../../../domain/generation/generation';
import type { GenerationHistory } from '../../../../domain/generation/generationHistory';
import type { Country } from '../../../../domain/places/Country';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useCurrentGeneration } from '../../../hooks/Generation/useCurrentGeneration';
import type { GenerationHistorySource } from '../../../hooks/Generation/useGenerationHistory';
import {
  CARBON_UNIT,
  describeCarbonIntensity,
  formatCarbonValue,
  formatOtherShareNote,
  getCarbonTitle,
  listCarbonQualifiers,
} from '../../../presenters/Generation/carbonFigures';
import { tabulateCarbonHistory } from '../../../presenters/Generation/carbonHistoryTable';
import {
  formatCoveredHistoryPeriod,
  formatMeanNote,
  getNoPeriodGenerationMessage,
} from '../../../presenters/Generation/historyPeriods';
import { AppText } from '../../atoms/Common/AppText';
import { Quantity } from '../../atoms/Common/Quantity';
import { ScreenOnly } from '../../atoms/Print/ScreenOnly';
import { QualifierTags } from '../../molecules/Common/QualifierTags';
import { CarbonChart } from '../../molecules/Generation/CarbonChart';
import { CoverageNote } from '../../molecules/Generation/CoverageNote';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
  source: GenerationHistorySource;
  /** Leads with the current interval, and not with the mean of the chart. */
  isCurrent: boolean;
}

interface CarbonResult {
  history: GenerationHistory;
  interval: GenerationInterval;
  carbon: CarbonIntensity;
}

export function CarbonCard({ country, source, isCurrent }: Props): ReactElement {
  const { getCurrentInterval } = useCurrentGeneration(country);
  const { nowMs } = useDeviceTime();
  const formatter = useFormatter();
  const { generation, getHistory } = source;

  const getResult = useCallback((): CarbonResult | null => {
    const history = getHistory();
    const interval = isCurrent ? getCurrentInterval() : history?.mean;
    const carbon = interval && getCarbonIntensity(interval.mix, country.code);
    return history && interval && carbon ? { history, interval, carbon } : null;
  }, [getHistory, getCurrentInterval, isCurrent, country]);

  return (
    <DataCard
      id="carbon-intensity"
      title={getCarbonTitle()}
      queries={[generation]}
      emptyMessage={getNoPeriodGenerationMessage()}
      skeletonHeight={290}
      getResult={getResult}
      getFooter={({ history, interval }) => {
        const time = formatter.formatRecentInstant(interval.startMs, nowMs);
        return isCurrent
          ? t({ message: `At ${time}`, comment: 'When a figure was measured' })
          : formatMeanNote(history, nowMs, formatter);
      }}
      getFigure={({ history, interval }) =>
        describeCarbonIntensity(
          interval,
          country,
          formatter,
          isCurrent ? undefined : formatCoveredHistoryPeriod(history, formatter),
        )
      }
      getTable={({ history }) => tabulateCarbonHistory(history, country, formatter)}
    >
      {({ history, interval, carbon }) => {
        const otherShareNote = formatOtherShareNote(carbon, formatter);
        return (
          <>
            <ScreenOnly>
              <View style={[layout.row, styles.headline]}>
                <Quantity value={formatCarbonValue(carbon.gPerKWh, formatter)} unit={CARBON_UNIT} />
                <QualifierTags qualifiers={listCarbonQualifiers(isIncomplete(interval))} />
              </View>
            </ScreenOnly>
            <AppText variant="label" color={palette.textSoft}>
              {t`Of power generated in the country, over the life cycle. Imports are not counted.`}
            </AppText>
            {otherShareNote !== null && <AppText variant="footnote">{otherShareNote}</AppText>}
            <CarbonChart history={history} country={country} />
            <CoverageNote country={country} interval={interval} slots={history.slots} />
          </>
        );
      }}
    </DataCard>
  );
}

const styles = StyleSheet.create({
  headline: { flexWrap: 'wrap' },
});
