/** Labels the app's screens unless `npm run dev:live` started it. */
export const DATA_NOTICE = process.env.EXPO_PUBLIC_LIVE_DATA === '1' ? undefined : 'Sample data';
