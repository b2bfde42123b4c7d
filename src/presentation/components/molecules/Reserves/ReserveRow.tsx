import type { ReactElement } from 'react';
import type { Reserve } from '../../../../domain/reserves/Reserve';
import { summarizeReserve } from '../../../presenters/Reserves/reserveSummary';
import { Flag } from '../../atoms/Common/Flag';
import { ListRow } from '../Common/ListRow';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getReserveName } from '../../../presenters/Reserves/reserveNames';

interface Props {
  reserve: Reserve;
  onSelect(id: string): void;
}

export function ReserveRow({ reserve, onSelect }: Props): ReactElement {
  const formatter = useFormatter();
  return (
    <ListRow
      {...summarizeReserve(reserve, formatter)}
      title={getReserveName(reserve)}
      leading={<Flag code={reserve.country} size={22} />}
      onPress={() => onSelect(reserve.id)}
    />
  );
}
