import { useState } from 'react';
import { findArea } from '../../../domain/places/areas';
import type { Reserve } from '../../../domain/reserves/Reserve';
import { playSelectionHaptic } from '../../haptics';

export interface ReserveSelection {
  /** Those of the pressed marker or row. */
  members: Reserve[];
  /** The only member, or the one chosen among several. */
  opened: Reserve | undefined;
  /** The selected country, where it has no reserve of its own. */
  emptyArea: string | undefined;
  /** Takes the ids of reserves or one area's code. An empty list clears the selection. */
  selectMembers(ids: readonly string[]): void;
  /** Null returns to the list of members. */
  openMember(id: string | null): void;
}

/** The selection is kept by id, so an open sheet follows a refresh. */
export function useReserveSelection(reserves: readonly Reserve[]): ReserveSelection {
  const [memberIds, setMemberIds] = useState<readonly string[]>([]);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const members = reserves.filter(({ id }) => memberIds.includes(id));
  return {
    members,
    opened: members.length === 1 ? members[0] : members.find(({ id }) => id === openedId),
    emptyArea: members.length === 0 ? findArea(memberIds[0] ?? '')?.code : undefined,
    selectMembers(ids): void {
      if (ids.length > 0) playSelectionHaptic();
      setMemberIds(ids);
      setOpenedId(null);
    },
    openMember: setOpenedId,
  };
}
