import { t } from '@lingui/core/macro';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { BorderBalance, FlowBalance } from '../../../../domain/flows/flowBalance';
import { getLargestNet, listPoints } from '../../../../domain/flows/flowTotals';
import { findArea, LNG_AREA } from '../../../../domain/places/areas';
import { findGasPoint } from '../../../../domain/places/gasPoints';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getAreaName } from '../../../i18n/placeNames';
import { findGasOriginLabel, findTurkStreamNote } from '../../../presenters/Flows/gasOrigins';
import { Flag } from '../../atoms/Common/Flag';
import { Icon } from '../../atoms/Common/Icon';
import { FlowCells } from './FlowCells';
import { FlowRow } from './FlowRow';

interface Props {
  balance: FlowBalance;
}

interface BorderProps {
  area: string;
  border: BorderBalance;
  largestNet: number;
}

function renderSymbol(neighbour: string): ReactNode {
  if (neighbour === LNG_AREA) return <Icon name="boat" size={18} />;
  return findArea(neighbour) && <Flag code={neighbour} size={15} />;
}

function BorderRows({ area, border, largestNet }: BorderProps): ReactElement {
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const points = listPoints(border.flows, area);
  const disclosure = { isExpanded, onToggle: (): void => setIsExpanded(!isExpanded) };
  return (
    <View role="listitem">
      <FlowRow
        name={getAreaName(border.neighbour)}
        totals={border}
        isPartial={border.coverage !== 'complete'}
        origin={isExpanded ? undefined : findTurkStreamNote(points, formatter)}
        symbol={renderSymbol(border.neighbour)}
        largestNet={largestNet}
        disclosure={points.length > 0 ? disclosure : undefined}
      />
      {isExpanded &&
        points.map((point) => (
          <FlowRow
            key={point.pointId}
            name={findGasPoint(point.pointId)?.name ?? point.pointId}
            totals={point}
            origin={findGasOriginLabel(point.pointId)}
          />
        ))}
    </View>
  );
}

/** A row for each neighbour. For gas, it opens into the border's points or LNG terminals. */
export function BorderTable({ balance: { area, borders } }: Props): ReactElement {
  const largestNet = getLargestNet(borders);
  return (
    <View>
      <View aria-hidden>
        <FlowCells
          variant="footnote"
          texts={[
            t({ message: 'In', context: 'imports', comment: 'Column heading, at most 6 letters' }),
            t({ message: 'Out', context: 'exports', comment: 'Column heading, at most 6 letters' }),
            t({ message: 'Net', comment: 'Imports minus exports, at most 7 letters' }),
          ]}
        />
      </View>
      <View key={area} role="list">
        {borders.map((border) => (
          <BorderRows key={border.neighbour} area={area} border={border} largestNet={largestNet} />
        ))}
      </View>
    </View>
  );
}
