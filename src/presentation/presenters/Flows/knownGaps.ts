import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { FlowKind } from '../../../domain/flows/Flow';
import type { FlowBalance } from '../../../domain/flows/flowBalance';
import { getAreaName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';

/** A part of an area's balance that the providers never publish. */
interface KnownGap {
  note: MessageDescriptor;
  /** The short form, which accompanies the balance in lists and quotes. */
  label?: MessageDescriptor;
  /** The gap does not apply to a response that holds the border with this area. */
  neighbour?: string;
}

const CROSS_BORDER_STORAGE: KnownGap = {
  note: msg`Leaves out storage sites connected across the border, such as Haidach.`,
};

const KNOWN_GAPS: Record<FlowKind, Record<string, KnownGap>> = {
  power: {
    ES: {
      note: msg`Leaves out Morocco, whose border is not published.`,
      label: msg`not counting Morocco`,
      neighbour: 'MA',
    },
    IE: {
      note: msg`Counts the cables to Great Britain, not the land border with Northern Ireland, and can include Northern Ireland’s own cable.`,
      label: msg`not counting Northern Ireland`,
    },
  },
  gas: {
    AT: CROSS_BORDER_STORAGE,
    BE: {
      note: msg`Leaves out Luxembourg, whose border is not published.`,
      label: msg`not counting Luxembourg`,
      neighbour: 'LU',
    },
    DE: CROSS_BORDER_STORAGE,
    DK: {
      note: msg`Leaves out Sweden, whose border is not published.`,
      label: msg`not counting Sweden`,
      neighbour: 'SE',
    },
  },
};

export function findAreaGap(
  kind: FlowKind,
  { area, borders }: { area: string; borders: readonly { neighbour: string }[] },
): KnownGap | null {
  const gap = KNOWN_GAPS[kind][area];
  return !gap || borders.some(({ neighbour }) => neighbour === gap.neighbour) ? null : gap;
}

export function findKnownGap(balance: FlowBalance): KnownGap | null {
  return balance.noBalanceReason ? null : findAreaGap(balance.day.kind, balance);
}

/** "Spain (not counting Morocco)". */
export function formatQualifiedArea(area: string, gap: KnownGap | null): string {
  return getAreaName(area) + (gap?.label ? ` (${translate(gap.label)})` : '');
}
