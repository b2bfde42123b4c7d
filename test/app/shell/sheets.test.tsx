import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { runCloseAnimation } from '../support/FakeBottomSheet';
import { buildFrenchGermanFlows, buildStorageSite } from '../support/mapFixtures';
import { pressAndWait } from '../support/openScreen';
import { pressControl, renderApp } from '../support/renderApp';

const handlers = {
  getFlows: () => buildFrenchGermanFlows(),
  getFacilities: ({ kind }) => (kind === 'gas_storage' ? [buildStorageSite()] : []),
};

/** Android sends Back to the topmost Modal's dialog, which stays until it is unmounted. */
async function pressAndroidBack() {
  await act(async () => screen.UNSAFE_getAllByType(Modal).at(-1)!.props.onRequestClose());
}

function countSheets() {
  return screen.UNSAFE_queryAllByType(Modal).length;
}

async function openSheet(controls: (string | RegExp)[], regionCode = 'DE') {
  await renderApp({ handlers, regionCode });
  for (const control of controls) await pressAndWait(control);
}

/** Asserts that the topmost sheet stays while it slides away, and is gone afterwards. */
async function expectSlideAway(closeSheet: () => Promise<unknown>) {
  const sheetCount = countSheets();
  let endAnimation!: () => void;
  runCloseAnimation.mockReturnValue(new Promise((resolve) => (endAnimation = resolve)));

  await closeSheet();
  expect(countSheets()).toBe(sheetCount);

  await act(async () => endAnimation());
  expect(countSheets()).toBe(sheetCount - 1);
}

test.each([
  ['country picker', [/^Country:/]],
  ['explanation', [/^Explain Electricity price/]],
  ['export sheet', ['Open Electricity price', 'Share Day-ahead price']],
  ['tariff editor', ['Settings', /^Your tariff/]],
  ['appliance editor', ['Open Electricity price', 'Add an appliance']],
  ['pin picker', ['Settings', 'Pin countries']],
  ['provider sheet', ['Settings', /^ENTSOG, /]],
  ['calendar', ['Flows', /^Day: /]],
  ['balance', ['Flows', /^Germany, /]],
  ['explanation above a balance', ['Flows', /^Germany, /, /^Explain /]],
  ['facility sheet', ['Reserves', /^UGS Rehden/]],
])("Android's Back slides the %s away", async (_name, controls) => {
  await openSheet(controls);

  await expectSlideAway(pressAndroidBack);
});

test("Android's Back slides the zone picker away", async () => {
  await openSheet([/^Price zone/], 'DK');

  await expectSlideAway(pressAndroidBack);
});

test.each([
  ['Close', [/^Country:/]],
  ['France', [/^Country:/]],
  [/^East Denmark/, [/^Price zone/]],
  ['Save', ['Open Electricity price', /^Needs/]],
  ['Done', ['Settings', 'Pin countries']],
])('%s slides its sheet away', async (closingControl, controls) => {
  await openSheet(controls, 'DK');

  await expectSlideAway(() => pressControl(closingControl));
});

test("VoiceOver's escape gesture slides a sheet away", async () => {
  await openSheet([/^Country:/]);

  await expectSlideAway(async () => fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape'));
});

test('a second Back closes a sheet whose animation never ends', async () => {
  await openSheet([/^Country:/]);
  runCloseAnimation.mockReturnValueOnce(new Promise(() => {}));

  await pressAndroidBack();
  await pressAndroidBack();

  expect(countSheets()).toBe(0);
});
