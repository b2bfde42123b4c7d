import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { MAX_PINNED_COUNTRIES } from '../../../domain/preferences/Preferences';
import { listComparedCountries } from '../../../domain/ranking/comparison';
import type { TrendMetric } from '../../../domain/ranking/trendOverlay';
import type { TrendRange } from '../../../domain/ranking/trendPoints';
import { ActionButton } from '../../components/atoms/Common/ActionButton';
import { Icon } from '../../components/atoms/Common/Icon';
import { EmptyState } from '../../components/molecules/Common/EmptyState';
import { PickerButton } from '../../components/molecules/Common/PickerButton';
import { ComparisonCard } from '../../components/organisms/Compare/ComparisonCard';
import { PinPickerSheet } from '../../components/organisms/Compare/PinPickerSheet';
import { SpreadCard } from '../../components/organisms/Compare/SpreadCard';
import { TrendCard } from '../../components/organisms/Compare/TrendCard';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { palette } from '../../components/theme/palette';
import { useSheet } from '../../hooks/App/useSheet';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { usePins } from '../../hooks/Preferences/usePins';
import { usePreference } from '../../hooks/Preferences/usePreference';
import { useUserCountry } from '../../hooks/Preferences/useUserCountry';
import { formatCountryNames } from '../../presenters/Ranking/comparisonFigures';
import { FullWidthItem } from '../../components/organisms/Screen/FullWidthItem';

function formatPinHint(limit: number): string {
  return t`Pin up to ${plural(limit, { one: '# country', other: '# countries' })} to see their prices, renewables, gas and fuel beside your country.`;
}

/** Compares the user's country with their pins, and with the country that the route names. */
export function CompareScreen(): ReactElement {
  const ownCode = useUserCountry().country.code;
  const [browsedCode] = useBrowsedArea();
  const { pinnedCodes } = usePins();
  const [zones] = usePreference('zones');
  const pinPicker = useSheet();
  const [metric, setMetric] = useState<TrendMetric>('price');
  const [range, setRange] = useState<TrendRange>('30d');
  const countries = listComparedCountries([ownCode, browsedCode, ...pinnedCodes], zones);
  const hasOthers = countries.length > 1;
  return (
    <>
      <ScreenFrame
        title={t`Compare`}
        subtitle={hasOthers ? undefined : t`Your country and your pins`}
      >
        <ScreenCardList>
          {hasOthers ? (
            [
              <FullWidthItem key="picker">
                <PickerButton
                  label={t`Compared countries`}
                  title={formatCountryNames(countries)}
                  leading={<Icon name="star" size={15} color={palette.amber} />}
                  onPress={pinPicker.openSheet}
                />
              </FullWidthItem>,
              <ComparisonCard
                key="comparison"
                countries={countries.map(({ country }) => country)}
              />,
              <TrendCard
                key="trend"
                countries={countries}
                metric={metric}
                range={range}
                onMetricChange={setMetric}
                onRangeChange={setRange}
              />,
              metric === 'price' && <SpreadCard key="spread" countries={countries} range={range} />,
            ]
          ) : (
            <EmptyState
              icon="star-outline"
              title={t`Nothing to compare yet`}
              detail={formatPinHint(MAX_PINNED_COUNTRIES)}
            >
              <ActionButton
                isPrimary
                icon="add"
                title={t`Pin countries`}
                onPress={pinPicker.openSheet}
              />
            </EmptyState>
          )}
        </ScreenCardList>
      </ScreenFrame>
      {pinPicker.isOpen && <PinPickerSheet onClose={pinPicker.closeSheet} />}
    </>
  );
}
