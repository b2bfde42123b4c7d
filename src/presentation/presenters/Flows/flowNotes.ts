import type { FlowKind } from '../../../domain/flows/Flow';
import { capitalize } from '../../../domain/format/text';
import { getAreaPhrase, LNG_AREA } from '../../../domain/places/areas';
import { findGasPoint } from '../../../domain/places/gasPoints';
import type {
  BorderBalance,
  FlowBalance,
  NoBalanceReason,
} from '../../../domain/flows/flowBalance';

/** The neighbour whose border the providers never publish, by kind and area. */
const OMITTED_NEIGHBOURS: Record<FlowKind, Record<string, string>> = {
  power: { ES: 'MA' },
  gas: { BE: 'LU', DK: 'SE' },
};

const NO_BALANCE_LABELS: Record<NoBalanceReason, string> = {
  'outside-coverage': 'only some borders are covered',
  'unpublished-border': 'a main border is not published',
  'no-flows': 'no cross-border flows are reported',
};

/** "Morocco" for Spain's power, unless the reply does hold that border. */
export function findOmittedNeighbour({ day, area, borders }: FlowBalance): string | null {
  const code = OMITTED_NEIGHBOURS[day.kind][area];
  const isOmitted = code !== undefined && !borders.some(({ neighbour }) => neighbour === code);
  return isOmitted ? getAreaPhrase(code) : null;
}

/** "the border with Moldova at Ungheni", with the gas points that have no value. */
function describeBorder({ neighbour, flows }: BorderBalance): string {
  const pointNames = flows.flatMap(({ value, pointId }) =>
    value === null && pointId !== null ? (findGasPoint(pointId)?.name ?? pointId) : [],
  );
  const border = neighbour === LNG_AREA ? LNG_AREA : `the border with ${getAreaPhrase(neighbour)}`;
  return pointNames.length > 0 ? `${border} at ${pointNames.join(' and ')}` : border;
}

/** Sentences that say what the balance leaves out. */
export function listBalanceNotes(balance: FlowBalance): string[] {
  const { area, borders, noBalanceReason } = balance;
  const describeBorders = (coverage: BorderBalance['coverage']): string =>
    borders
      .filter((border) => border.coverage === coverage)
      .map(describeBorder)
      .join('; ');
  const missingBorders = describeBorders('missing');
  const shortBorders = describeBorders('short');
  const omittedNeighbour = findOmittedNeighbour(balance);

  const notes: string[] = [];
  if (noBalanceReason) {
    const subject = capitalize(getAreaPhrase(area));
    notes.push(`${subject} has no balance: ${NO_BALANCE_LABELS[noBalanceReason]}.`);
  }
  if (missingBorders) notes.push(`Not reported: ${missingBorders}.`);
  if (shortBorders) notes.push(`Reported for under 90% of the day: ${shortBorders}.`);
  if (omittedNeighbour && !noBalanceReason) {
    notes.push(`Leaves out ${omittedNeighbour}, whose border is not published.`);
  }
  return notes;
}

/** The verdict, or in a few words why there is none. */
export function getBalanceStatus(balance: FlowBalance): string {
  if (balance.noBalanceReason) return NO_BALANCE_LABELS[balance.noBalanceReason];
  const status = balance.verdict ?? 'partial';
  const omittedNeighbour = findOmittedNeighbour(balance);
  return omittedNeighbour ? `${status}, not counting ${omittedNeighbour}` : status;
}
