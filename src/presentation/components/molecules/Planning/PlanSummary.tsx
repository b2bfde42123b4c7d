import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../../../domain/planning/plan';
import type { PlanContext } from '../../../presenters/Planning/planFigures';
import {
  formatForecastShare,
  formatPlanCost,
  getPlanAmounts,
  listPlanNotes,
  listRunTimeParts,
} from '../../../presenters/Planning/planLabels';
import { AppText } from '../../atoms/Common/AppText';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { announceText } from '../../../announcements';

interface Props {
  plan: Plan;
  context: PlanContext;
  nowMs: number;
}

/** A sentence with the first occurrence of `figure` in it emphasised. */
function FigureSentence({ text, figure }: { text: string; figure: string }): ReactElement {
  const index = text.indexOf(figure);
  return (
    <AppText>
      {text.slice(0, index)}
      <AppText variant="bodyStrong" color={palette.favourable}>
        {figure}
      </AppText>
      {text.slice(index + figure.length)}
    </AppText>
  );
}

export function PlanSummary({ plan, context, nowMs }: Props): ReactElement {
  const { formatter, ownPrices } = context;
  const amounts = getPlanAmounts(plan, formatter);
  const share = plan.goal === 'greenest' ? plan.run.renewablePctOfLoad : null;
  const timeParts = listRunTimeParts(plan, nowMs, formatter);

  // The chips and the switch change the answer while the screen reader's focus stays on them.
  const selection = `${context.appliance.id}/${plan.goal}`;
  const announcedSelection = useRef(selection);
  const timeText = timeParts.join(' ');
  useEffect(() => {
    if (selection !== announcedSelection.current) announceText(timeText);
    announcedSelection.current = selection;
  }, [selection, timeText]);

  return (
    <View accessible testID="plan" style={styles.summary}>
      <View style={styles.headline}>
        {timeParts.map((part) => (
          <AppText key={part} variant="figure" style={styles.time}>
            {`${part} `}
          </AppText>
        ))}
      </View>
      {share !== null && (
        <FigureSentence
          text={formatForecastShare(share, formatter)}
          figure={formatter.formatFixedPercent(share)}
        />
      )}
      {amounts && (
        <FigureSentence
          text={formatPlanCost(amounts, ownPrices !== null, formatter)}
          figure={formatter.formatMoney(amounts.cost)}
        />
      )}
      {listPlanNotes(plan, nowMs, formatter).map((note) => (
        <AppText key={note} variant="label" color={palette.textSoft}>
          {note}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingVertical: spacing.xs },
  headline: { flexDirection: 'row', flexWrap: 'wrap' },
  time: { flexShrink: 1, fontSize: 26 },
});
