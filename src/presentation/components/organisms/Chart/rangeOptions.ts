export const HISTORY_RANGE_OPTIONS = [
  { value: '7d', title: '7d', label: '7d, last 7 days' },
  { value: '30d', title: '30d', label: '30d, last 30 days' },
  { value: '1y', title: '1y', label: '1y, last year' },
] as const;
