import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { getMeanPrice } from '../../../../domain/prices/prices';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { usePlan } from '../../../hooks/Planning/usePlan';
import { useUserCountry } from '../../../hooks/Preferences/useUserCountry';
import type { DayAheadPrices } from '../../../hooks/Prices/useDayAheadPrices';
import { joinParts } from '../../../i18n/joinParts';
import { formatApplianceSummary } from '../../../presenters/Planning/applianceLabels';
import { formatShortRunTime } from '../../../presenters/Planning/planLabels';
import { AnswerRow, InsetRows } from '../../molecules/Planning/InsetRows';
import { HourlyPriceBars } from '../../molecules/Prices/HourlyPriceBars';
import { palette } from '../../theme/palette';

interface Props {
  dayAhead: DayAheadPrices;
}

/** The hours ahead and the own price, with the selected appliance's plan in the user's country. */
export function PriceOutlook({ dayAhead }: Props): ReactElement {
  const { country, formatter, intervals, current, ownPrices } = dayAhead;
  const planner = usePlan(dayAhead);
  const { nowMs } = useDeviceTime();
  const plan = useUserCountry().country.code === country.code ? planner.plan : null;
  const ownPrice = ownPrices && getMeanPrice(ownPrices.intervals, current.hour);

  return (
    <>
      <HourlyPriceBars
        intervals={intervals}
        runningHour={current.hour}
        run={plan?.run}
        formatter={formatter}
      />
      <InsetRows>
        {ownPrice && (
          <AnswerRow
            testID="own-price"
            title={t`You pay now`}
            value={formatter.formatPriceWithUnit(ownPrice.eurPerMWh)}
          />
        )}
        {plan && (
          <AnswerRow
            testID="plan-row"
            title={joinParts(
              formatApplianceSummary(planner.appliance, formatter),
              plan.goal === 'greenest' &&
                t({
                  message: 'greenest by forecast',
                  comment: 'Said of the time to run an appliance',
                }),
              plan.isProvisional &&
                t({
                  message: 'provisional',
                  comment: 'Said of a plan that later prices can change',
                }),
            )}
            value={formatShortRunTime(plan, nowMs, formatter)}
            color={palette.favourable}
          />
        )}
      </InsetRows>
    </>
  );
}
