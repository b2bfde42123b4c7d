import { listCreditNames } from '../../../../src/domain/sources/Provider';

it("says once, after the names, that the means of OMIE's and Energinet's prices are computed", () => {
  expect(listCreditNames(['omie', 'energinet'], ['ES', 'SE3'])).toEqual([
    'OMIE (omie.es)',
    'Energinet (www.energidataservice.dk)',
    'means computed by the app',
  ]);
});
