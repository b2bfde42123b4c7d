import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import type { Appliance } from '../../../../domain/planning/Appliance';
import type { PlanGoal } from '../../../../domain/planning/plan';
import { MINUTE_MS } from '../../../../domain/time/durations';
import { useApplianceForm } from '../../../hooks/Planning/useApplianceForm';
import type { Planner } from '../../../hooks/Planning/usePlan';
import { formatNeeds, getReadyByLabel } from '../../../presenters/Planning/applianceLabels';
import { getUnsavedMessage } from '../../../presenters/Planning/inputErrors';
import { createPlanEvent, type PlanContext } from '../../../presenters/Planning/planFigures';
import { getNoPlanMessage } from '../../../presenters/Planning/planLabels';
import { AppText } from '../../atoms/Common/AppText';
import { TextButton } from '../../atoms/Common/TextButton';
import { ListRow } from '../../molecules/Common/ListRow';
import { SegmentedControl } from '../../molecules/Common/SegmentedControl';
import { ApplianceChips } from '../../molecules/Planning/ApplianceChips';
import { InsetRows } from '../../molecules/Planning/InsetRows';
import { PlanSummary } from '../../molecules/Planning/PlanSummary';
import { ApplianceSheet, type ApplianceField } from './ApplianceSheet';
import { CalendarButton } from './CalendarButton';

/** How long after its start a run offers to be planned again. */
const RESET_DELAY_MS = 5 * MINUTE_MS;

interface Props {
  planner: Planner;
  goal: PlanGoal;
  context: PlanContext;
  nowMs: number;
}

interface Editor {
  /** Null for a new one. */
  appliance: Appliance | null;
  focusedField: ApplianceField;
}

export function PlannerBody({ planner, goal, context, nowMs }: Props): ReactElement {
  const { plan, appliance } = planner;
  const { formatter } = context;
  const [editor, setEditor] = useState<Editor | null>(null);
  const form = useApplianceForm(editor?.appliance === null ? null : appliance);

  return (
    <>
      <ApplianceChips onAdd={() => setEditor({ appliance: null, focusedField: 'name' })} />
      {plan ? (
        <PlanSummary plan={plan} context={context} nowMs={nowMs} />
      ) : (
        <AppText variant="paragraph">{getNoPlanMessage(goal)}</AppText>
      )}
      {plan && nowMs >= plan.run.startMs + RESET_DELAY_MS && (
        <TextButton icon="refresh" title={t`Not started? Plan again`} onPress={planner.resetPlan} />
      )}
      <InsetRows>
        <ListRow
          title={t({ message: 'Needs', comment: 'Labels the energy that an appliance needs' })}
          value={formatNeeds(appliance, formatter)}
          detail={form.isUnsaved && !editor ? getUnsavedMessage() : undefined}
          icon="chevron-forward"
          onPress={() => setEditor({ appliance, focusedField: 'energyKWh' })}
        />
        <ListRow
          title={getReadyByLabel()}
          value={
            appliance.readyByMinute === null
              ? t({ message: 'Any time', comment: 'The appliance has no deadline' })
              : formatter.formatTimeOfDay(appliance.readyByMinute)
          }
          icon="chevron-forward"
          onPress={() => setEditor({ appliance, focusedField: 'readyByMinute' })}
        />
      </InsetRows>
      {planner.canChooseGoal && (
        <SegmentedControl<PlanGoal>
          label={t`What to plan for`}
          options={[
            {
              value: 'cheapest',
              title: t({
                message: 'Cheapest',
                context: 'hours',
                comment: 'The time with the lowest cost',
              }),
            },
            {
              value: 'greenest',
              title: t({
                message: 'Greenest',
                context: 'hours',
                comment: 'The time with the most renewables',
              }),
            },
          ]}
          value={goal}
          onChange={planner.chooseGoal}
        />
      )}
      {plan && <CalendarButton getEvent={() => createPlanEvent(plan, context)} />}
      {editor && <ApplianceSheet {...editor} form={form} onClose={() => setEditor(null)} />}
    </>
  );
}
