import { getShare, RENEWABLE_SOURCES, sumSources, type GenerationMix } from './generation';

const SOURCE_GROUPS = [
  { group: 'renewable', sources: RENEWABLE_SOURCES },
  { group: 'nuclear', sources: ['nuclear'] },
  { group: 'fossil', sources: ['gas', 'coal', 'lignite', 'oil'] },
  { group: 'other', sources: ['other'] },
] as const;

export type SourceGroup = (typeof SOURCE_GROUPS)[number]['group'];

export interface GroupShare {
  group: SourceGroup;
  /** Null where none of the group's sources was reported. */
  mw: number | null;
  sharePct: number | null;
}

export function listGroupShares(mix: GenerationMix): GroupShare[] {
  return SOURCE_GROUPS.map(({ group, sources }) => ({
    group,
    mw: sumSources(mix, sources),
    sharePct: getShare(mix, sources),
  }));
}

/** Renewable plus nuclear in %, or null where there is no nuclear generation. */
export function getLowCarbonShare(mix: GenerationMix): number | null {
  return (mix.nuclear ?? 0) > 0 ? getShare(mix, [...RENEWABLE_SOURCES, 'nuclear']) : null;
}
