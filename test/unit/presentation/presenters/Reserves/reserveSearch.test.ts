import { listOilReserves } from '../../../../../src/domain/reserves/reserves';
import { matchesSearch } from '../../../../../src/domain/shared/textSearch';
import { getReserveName } from '../../../../../src/presentation/presenters/Reserves/reserveNames';
import { listReserveSearchFields } from '../../../../../src/presentation/presenters/Reserves/reserveSearch';
import { buildOilTerminal } from '../../../../app/support/mapFixtures';

test.each([
  ['Copenhagen', 'Kobenhavn'],
  ['København', 'Kobenhavn'],
  ['Tallinn', 'Muuga-Port of Tallin'],
  ['Genoa', 'Genova'],
  ['Gent', 'Ghent'],
  ['Gothenburg', 'Goteborg'],
  ['Göteborg', 'Goteborg'],
  ['gdansk', 'Port Polnochny'],
  ['Πειραιάς', 'Piraievs'],
  ['Dunkirk', 'Dunkerque LNG Terminal'],
  ['Brunsbüttel', 'Brunsbuettel LNG Terminal 1'],
])('%s finds %s, and not Hamburg', (search, name) => {
  const reserves = listOilReserves([buildOilTerminal(), buildOilTerminal({ name })], []);

  const matches = reserves.filter((reserve) =>
    matchesSearch(search, listReserveSearchFields(reserve)),
  );

  expect(matches.map(getReserveName)).toEqual([name]);
});
