import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { FlowTotals } from '../../../../domain/flows/flowTotals';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import { AppText } from '../../atoms/Common/AppText';
import { Icon } from '../../atoms/Common/Icon';
import { Touchable } from '../../atoms/Common/Touchable';
import { NetBar } from '../../atoms/Flows/NetBar';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { FlowCells } from './FlowCells';

interface Props {
  name: string;
  totals: FlowTotals;
  isPartial?: boolean;
  /** Whose gas it is. */
  origin?: string;
  symbol?: ReactNode;
  /** Scales a neighbour's bar. A point's row has no bar, and is set in lighter type. */
  largestNet?: number;
  /** Makes the row a button that shows and hides its points. */
  disclosure?: { isExpanded: boolean; onToggle(): void };
}

/** A narrower window, in text-scaled points, has no room for the bars. */
const MIN_WIDTH_FOR_BARS = 385;
/** Only enlarged text, which leaves a name less than this, moves the numbers to a second line. */
const MIN_NAME_WIDTH = 110;

/** What came in and went out across one border, or through one point. */
export function FlowRow({
  name,
  totals,
  isPartial,
  origin,
  symbol,
  largestNet,
  disclosure,
}: Props): ReactElement {
  const { formatAmount, formatSignedAmount } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const [imported, exported] = [formatAmount(totals.imports), formatAmount(totals.exports)];
  const net = formatSignedAmount(totals.net);
  const isNeighbour = largestNet !== undefined;
  const isMissing = totals.imports === null && totals.exports === null;
  const note = joinParts(
    isMissing ? t`not reported` : isPartial && getQualifierLabel('partial'),
    origin,
  );
  const values = t({
    message: `${name}: in ${imported}, out ${exported}, net ${net}`,
    comment: 'For screen readers: imports from and exports to one neighbour',
  });
  const label = note ? `${values}, ${note}` : values;

  const content = (
    <>
      <View style={styles.line}>
        <View style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <View style={styles.symbol}>{symbol}</View>
          <AppText
            variant="label"
            color={isNeighbour ? palette.textStrong : palette.textSoft}
            style={layout.shrink}
          >
            {name}
          </AppText>
          {disclosure && (
            <Icon name={disclosure.isExpanded ? 'chevron-up' : 'chevron-down'} size={13} />
          )}
        </View>
        <FlowCells
          texts={[imported, exported, net]}
          variant="label"
          netVariant={isNeighbour ? 'labelStrong' : 'label'}
        >
          {isNeighbour && width / fontScale >= MIN_WIDTH_FOR_BARS && (
            <View style={styles.bar}>
              <NetBar net={totals.net} largestNet={largestNet} />
            </View>
          )}
        </FlowCells>
      </View>
      {note !== '' && (
        <AppText variant="footnote" color={palette.amber} style={styles.note}>
          {note}
        </AppText>
      )}
    </>
  );
  return disclosure ? (
    <Touchable label={label} aria-expanded={disclosure.isExpanded} onPress={disclosure.onToggle}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const SYMBOL_WIDTH = 21;
const NAME_GAP = 2;

const styles = StyleSheet.create({
  row: { paddingVertical: 5 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1, gap: NAME_GAP },
  symbol: { minWidth: SYMBOL_WIDTH },
  note: { marginLeft: SYMBOL_WIDTH + NAME_GAP },
  bar: { width: 44 },
});
