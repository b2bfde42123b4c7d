import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { DEFAULT_PREFERENCES } from '../../../src/domain/preferences/Preferences';
import { AsyncStoragePreferencesRepository } from '../../../src/infrastructure/repositories/AsyncStoragePreferencesRepository';
import formatVersion1 from '../../fixtures/preferences-v1.json';
import { pressControl, renderApp, restartApp } from '../support/renderApp';
import formatVersion2 from '../../fixtures/preferences-v2.json';

const STORED_PREFERENCES = {
  countryOverride: 'DK',
  priceUnitFirst: 'eur_mwh',
  pinned: ['FR', 'PL', 'NO'],
  zones: { DK: 'DK2', IT: 'IT-Sicily' },
  tariffs: {
    DK: { currency: 'EUR', baseFee: 17.2, vatPct: 25, periods: [] },
    DE: { currency: 'EUR', baseFee: null, vatPct: 19, periods: [] },
  },
  installId: '3f2b8c1e-7a54-4d09-9b6e-0c5d1a2e4f87',
};

const MIGRATED_PREFERENCES = {
  ...DEFAULT_PREFERENCES,
  ...STORED_PREFERENCES,
  appliances: [
    ...DEFAULT_PREFERENCES.appliances,
    {
      id: 'charging',
      name: null,
      energyKWh: 1,
      draw: { durationMinutes: 360 },
      readyByMinute: null,
    },
  ],
  selectedApplianceId: 'charging',
};

const repository = new AsyncStoragePreferencesRepository();
const storageFullError = new Error('database or disk is full');

async function chooseFrance() {
  await pressControl(/^Country:/);
  await pressControl('France');
}

describe('stored preferences', () => {
  beforeEach(() => AsyncStorage.multiSet(Object.entries(formatVersion1)));

  test('format version 1 opens whole', async () => {
    await expect(repository.readPreferences()).resolves.toEqual(MIGRATED_PREFERENCES);
  });

  test('format version 1 still opens whole after one preference is saved', async () => {
    await repository.writePreferences({ pinned: ['AT'] });

    await expect(repository.readPreferences()).resolves.toEqual({
      ...MIGRATED_PREFERENCES,
      pinned: ['AT'],
    });
  });

  test('the migrated appliance stays deleted', async () => {
    await repository.writePreferences({ appliances: DEFAULT_PREFERENCES.appliances });

    expect((await repository.readPreferences()).appliances).toEqual(DEFAULT_PREFERENCES.appliances);
  });

  describe.each(['{"DK":{"fees', '\u0000\u0000', 'true'])(
    'the corrupt value %j',
    (corruptValue) => {
      test.each(Object.keys(STORED_PREFERENCES))('resets only %s', async (name) => {
        await AsyncStorage.setItem(`preferences/${name}`, corruptValue);

        await expect(repository.readPreferences()).resolves.toEqual({
          ...MIGRATED_PREFERENCES,
          [name]: DEFAULT_PREFERENCES[name],
        });
      });
    },
  );

  test('an invalid or repeated pin does not drop the others', async () => {
    await AsyncStorage.setItem('preferences/pinned', '["FR","XX",7,"FR","PL"]');

    expect((await repository.readPreferences()).pinned).toEqual(['FR', 'PL']);
  });
});

test('format version 2 opens whole', async () => {
  const entries = Object.entries(formatVersion2);
  await AsyncStorage.multiSet(entries);

  expect({ formatVersion: 2, ...(await repository.readPreferences()) }).toMatchObject(
    Object.fromEntries(entries.map(([key, text]) => [key.split('/')[1], JSON.parse(text)])),
  );
});

test('the install id is created once', async () => {
  await renderApp();
  const { installId } = await repository.readPreferences();

  await restartApp();

  expect(installId).not.toBeNull();
  expect((await repository.readPreferences()).installId).toBe(installId);
});

test('when storage is full, the cache makes room for a preference', async () => {
  await renderApp();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(storageFullError);

  await chooseFrance();

  expect((await repository.readPreferences()).countryOverride).toBe('FR');
});

test('a preference that cannot be saved is reported', async () => {
  await renderApp();
  const writeSpy = jest
    .spyOn(AsyncStoragePreferencesRepository.prototype, 'writePreferences')
    .mockRejectedValue(storageFullError);

  await chooseFrance();

  expect(await screen.findByText(/could not be saved/)).toBeVisible();
  writeSpy.mockRestore();
});
