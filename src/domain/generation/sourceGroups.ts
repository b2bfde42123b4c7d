import { getShare, RENEWABLE_SOURCES, sumSources, type GenerationMix } from './generation';

const SOURCE_GROUPS = [
  { name: 'Renewable', sources: RENEWABLE_SOURCES },
  { name: 'Nuclear', sources: ['nuclear'] },
  { name: 'Fossil', sources: ['gas', 'coal', 'lignite', 'oil'] },
  { name: 'Other', sources: ['other'] },
] as const;

export type SourceGroupName = (typeof SOURCE_GROUPS)[number]['name'];

export interface GroupShare {
  name: SourceGroupName;
  /** Null where none of the group's sources was reported. */
  mw: number | null;
  sharePct: number | null;
}

export function listGroupShares(mix: GenerationMix): GroupShare[] {
  return SOURCE_GROUPS.map(({ name, sources }) => ({
    name,
    mw: sumSources(mix, sources),
    sharePct: getShare(mix, sources),
  }));
}

/** Renewable plus nuclear in %, or null where there is no nuclear generation. */
export function getLowCarbonShare(mix: GenerationMix): number | null {
  return (mix.nuclear ?? 0) > 0 ? getShare(mix, [...RENEWABLE_SOURCES, 'nuclear']) : null;
}
