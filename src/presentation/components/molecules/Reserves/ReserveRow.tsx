import type { ReactElement } from 'react';
import type { Reserve } from '../../../../domain/reserves/Reserve';
import { summarizeReserve } from '../../../presenters/Reserves/reserveSummary';
import { Flag } from '../../atoms/Common/Flag';
import { ListRow } from '../Common/ListRow';

interface Props {
  reserve: Reserve;
  onSelect(id: string): void;
}

export function ReserveRow({ reserve, onSelect }: Props): ReactElement {
  return (
    <ListRow
      {...summarizeReserve(reserve)}
      title={reserve.name}
      leading={<Flag code={reserve.country} size={22} />}
      onPress={() => onSelect(reserve.id)}
    />
  );
}
