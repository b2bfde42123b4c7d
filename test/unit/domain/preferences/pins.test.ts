import { addPin, isPinLimitReached, removePin } from '../../../../src/domain/preferences/pins';
import { TEN_PINS } from '../../../app/support/overviewFixtures';

test('a new pin goes last', () => {
  expect(addPin(['PL'], 'AT')).toEqual(['PL', 'AT']);
});

test('a duplicate pin is ignored', () => {
  expect(addPin(['PL', 'AT'], 'PL')).toEqual(['PL', 'AT']);
});

test('the limit is reached at ten pins', () => {
  expect(isPinLimitReached(TEN_PINS.slice(1))).toBe(false);
  expect(isPinLimitReached(TEN_PINS)).toBe(true);
});

test('an eleventh pin is ignored', () => {
  expect(addPin(TEN_PINS, 'PL')).toEqual(TEN_PINS);
});

test('removing a pin keeps the order of the others', () => {
  expect(removePin(['PL', 'AT', 'FR'], 'AT')).toEqual(['PL', 'FR']);
});
