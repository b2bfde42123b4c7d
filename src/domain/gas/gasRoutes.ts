// The ENTSOG points at which gas enters the EU. Points that carry it onward, such as Melendugno or
// Serbia to Hungary, and the transit to Kaliningrad are left out.
import type { GasRoute } from './GasImport';

/** A group's points are requested together, so a day can hold one group and lack another. */
// prettier-ignore
const POINT_IDS_BY_GROUP: Record<string, Partial<Record<GasRoute, string[]>>> = {
  'norway-africa': {
    norway: ['ITP-00045', 'ITP-00080', 'ITP-00081', 'ITP-00106', 'ITP-00126', 'ITP-00160', 'ITP-00630'],
    algeria: ['ITP-00048', 'ITP-00093'],
    libya: ['ITP-00074'],
  },
  east: {
    'russia-turkstream': ['ITP-00549'],
    'russia-other': ['ITP-00024', 'ITP-00187', 'ITP-00243', 'ITP-00493'],
    azerbaijan: ['ITP-00274'],
    'turkiye-mixed': ['ITP-00041', 'ITP-00046'],
  },
  uk: {
    uk: ['ITP-00061', 'ITP-00207', 'ITP-00222', 'ITP-00495'],
  },
  'lng-benelux-germany': {
    lng: ['LNG-00017', 'LNG-00027', 'LNG-00060', 'LNG-00068', 'LNG-00075', 'LNG-00078', 'LNG-00079', 'LNG-00083'],
  },
  'lng-france-baltic': {
    lng: ['LNG-00003', 'LNG-00006', 'LNG-00011', 'LNG-00024', 'LNG-00029', 'LNG-00030', 'LNG-00071', 'LNG-00072'],
  },
  'lng-iberia': {
    lng: ['LNG-00012', 'LNG-00013', 'LNG-00016', 'LNG-00018', 'LNG-00021', 'LNG-00022', 'LNG-00023', 'LNG-00026'],
  },
  'lng-italy-balkans': {
    lng: ['LNG-00004', 'LNG-00014', 'LNG-00015', 'LNG-00019', 'LNG-00032', 'LNG-00042', 'LNG-00069', 'LNG-00082'],
  },
};

/** The terminals of Le Havre and Lubmin, and the pipelines at Imatra, Värska, Narva and Luhamaa. */
// prettier-ignore
const CLOSED_POINT_IDS = ['LNG-00071', 'LNG-00075', 'ITP-00024', 'ITP-00187', 'ITP-00243', 'ITP-00493'];

/** Wilhelmshaven's two terminals each had a key before they shared one. */
const FORMER_IDS: Record<string, string[]> = { 'LNG-00083': ['LNG-00066', 'LNG-00080'] };

export interface ImportPoint {
  id: string;
  /** These count only on a day when `id` has no value. */
  formerIds: string[];
  route: GasRoute;
  group: string;
  /** Whether exits are subtracted from entries. Otherwise they are ignored. */
  isNet: boolean;
  isClosed: boolean;
}

export const IMPORT_GROUPS: readonly string[] = Object.keys(POINT_IDS_BY_GROUP);

export const IMPORT_POINTS: readonly ImportPoint[] = Object.entries(POINT_IDS_BY_GROUP).flatMap(
  ([group, idsByRoute]) =>
    Object.entries(idsByRoute).flatMap(([route, ids]) =>
      ids.map((id) => ({
        id,
        formerIds: FORMER_IDS[id] ?? [],
        route: route as GasRoute,
        group,
        isNet: route === 'uk',
        isClosed: CLOSED_POINT_IDS.includes(id),
      })),
    ),
);

/** The point's present key, then its former ones. */
export function listPointIds({ id, formerIds }: ImportPoint): string[] {
  return [id, ...formerIds];
}

const IMPORT_POINTS_BY_ID = new Map(
  IMPORT_POINTS.flatMap((point) => listPointIds(point).map((id) => [id, point] as const)),
);

/** `pointId` can be a former key. */
export function findImportPoint(pointId: string): ImportPoint | undefined {
  return IMPORT_POINTS_BY_ID.get(pointId);
}

export function findGasRoute(pointId: string): GasRoute | undefined {
  return findImportPoint(pointId)?.route;
}
