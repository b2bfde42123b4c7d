import { act, screen } from '@testing-library/react-native';
import { NetworkError, TimeoutError } from '../../../src/application/ports/EnergyApi';
import { getCard, pullToRefresh, renderApp, restartApp } from '../support/renderApp';
import { failRequest } from '../support/StandInEnergyApi';

const CONNECTION_NOTICE = 'No answer. Check your connection.';

const hangRequest = () => new Promise<never>(() => {});
const timeOutRequest = () => Promise.reject(new TimeoutError('timeout of 10000ms exceeded'));

test('a restart while offline shows the banner although the cache is fresh', async () => {
  await renderApp();

  await restartApp({ isOffline: true, now: '2027-01-07T13:33:00Z' });

  expect(await screen.findByText('Offline – data from 14:32')).toBeVisible();
});

test('the first response after reconnecting ends the offline state while a route hangs', async () => {
  const { api, resumeAt } = await renderApp();
  api.isOffline = true;
  await pullToRefresh();

  api.isOffline = false;
  api.handlers.getFuel = hangRequest;
  await resumeAt('2027-01-07T13:40:00Z');

  expect(screen.queryByText(/^Offline|^Source unavailable/)).toBeNull();
});

test('a failure that ends after a later success does not bring the banner back', async () => {
  const { api, resumeAt } = await renderApp();
  let failHealthCheck = () => {};
  api.checkHealth = () =>
    new Promise((_resolve, reject) => (failHealthCheck = () => reject(new NetworkError())));
  api.isOffline = true;
  await resumeAt('2027-01-07T13:50:00Z');
  api.isOffline = false;
  await resumeAt('2027-01-07T19:50:00Z');

  await act(async () => failHealthCheck());

  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('when every request times out, a notice blames the connection', async () => {
  const { api, resumeAt } = await renderApp();
  api.checkHealth = timeOutRequest;
  Object.assign(api.handlers, {
    getPrices: timeOutRequest,
    getGeneration: timeOutRequest,
    getForecast: timeOutRequest,
  });

  await resumeAt('2027-01-07T13:50:00Z');

  expect(screen.getByText(CONNECTION_NOTICE)).toBeVisible();
  expect(getCard('electricity-price').getByText('Source unavailable')).toBeVisible();
});

test('one route that times out does not blame the connection', async () => {
  await renderApp({ handlers: { getFuel: timeOutRequest } });

  expect(await getCard('fuel').findByText('Source unavailable')).toBeVisible();
  expect(screen.queryByText(CONNECTION_NOTICE)).toBeNull();
});

test('a failed request is logged with its key and cause', async () => {
  const logWarning = jest.spyOn(console, 'warn');

  await renderApp({ handlers: { getFuel: failRequest } });

  expect(logWarning).toHaveBeenCalledWith(
    'Query fuel/DE failed: Error: Request failed with status code 503',
  );
});
