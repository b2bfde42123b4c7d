import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import type { Country } from '../../../../domain/places/Country';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { usePlan } from '../../../hooks/Planning/usePlan';
import { useDayAheadPrices } from '../../../hooks/Prices/useDayAheadPrices';
import { describePlan, getPlannerTitle } from '../../../presenters/Planning/planFigures';
import { formatNearInstant } from '../../../presenters/Planning/planLabels';
import { DataCard } from '../Card/DataCard';
import { PlannerBody } from './PlannerBody';

interface Props {
  country: Country;
}

/** When to run the selected appliance. It is absent where there are neither prices nor a forecast. */
export const PlannerCard = memo(function PlannerCard({ country }: Props): ReactElement | null {
  const dayAhead = useDayAheadPrices(country);
  const { zone, formatter, prices, intervals, ownPrices, rateQueries } = dayAhead;
  const planner = usePlan(dayAhead);
  const { appliance, goal, plan, forecast } = planner;
  const { nowMs } = useDeviceTime();
  const canHavePrices = zone !== null && !prices.isWithheld;
  if (!canHavePrices && goal === null) return null;

  const context = { appliance, country, zone, formatter, ownPrices };
  return (
    <DataCard
      id="planner"
      isLead
      title={getPlannerTitle()}
      queries={[
        ...(canHavePrices ? [prices] : []),
        ...(goal === 'greenest' ? [forecast] : []),
        ...(plan?.run.cost ? rateQueries : []),
      ]}
      emptyMessage={t`No prices are known for the hours ahead.`}
      skeletonHeight={356}
      getResult={() => goal}
      getFooter={() => {
        if (goal === 'greenest') return t`Renewable forecast`;
        const time = formatNearInstant(intervals.at(-1)!.endMs, nowMs, formatter);
        return t({ message: `Prices to ${time}`, comment: 'Where the known prices end' });
      }}
      sharesSentence
      hasFigure={() => plan !== null}
      getFigure={() => plan && describePlan(plan, context)}
    >
      {(shownGoal) => (
        <PlannerBody planner={planner} goal={shownGoal} context={context} nowMs={nowMs} />
      )}
    </DataCard>
  );
});
