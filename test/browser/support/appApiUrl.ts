/** The API address in the app's bundle. The `test` fixture redirects it to the run's own API. */
export const APP_API_URL = 'http://127.0.0.1:3000';
