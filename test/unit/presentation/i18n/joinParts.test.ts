import { joinStatements } from '../../../../src/presentation/i18n/joinParts';

test.each([
  ['5 January 2027', '5 January 2027. Next'],
  ['2027. január 5.', '2027. január 5. Next'],
])('a statement that ends in "%s" gets one full stop', (statement, expected) => {
  expect(joinStatements(statement, 'Next')).toBe(expected);
});
