const { parse } = require('@messageformat/parser');
const xor = require('lodash/xor');

function listTokens(tokens) {
  return tokens.flatMap((token) => [
    token,
    ...listTokens(token.cases?.flatMap((choice) => choice.tokens) ?? []),
  ]);
}

/** A plural's `#` counts as a placeholder too. */
function listPlaceholders(tokens) {
  return tokens.flatMap((token) => (token.type === 'octothorpe' ? '#' : (token.arg ?? [])));
}

function listMissingForms({ type, arg, cases }, sourceTokens, locale) {
  const pluralType = type === 'selectordinal' ? 'ordinal' : 'cardinal';
  const expectedKeys =
    type === 'select'
      ? (sourceTokens.find((token) => token.arg === arg)?.cases ?? []).map(({ key }) => key)
      : new Intl.PluralRules(locale, { type: pluralType }).resolvedOptions().pluralCategories;
  return expectedKeys.filter((key) => !cases.some((choice) => choice.key === key));
}

/** What is formally wrong with `translation` of the ICU message `source`. */
exports.listTranslationProblems = (source, translation, locale) => {
  if (!translation) return ['missing translation'];
  const sourceTokens = listTokens(parse(source));
  const tokens = listTokens(parse(translation));
  return [
    ...xor(listPlaceholders(sourceTokens), listPlaceholders(tokens)).map(
      (name) => `changed placeholder ${name}`,
    ),
    ...tokens
      .filter((token) => token.cases)
      .flatMap((token) => listMissingForms(token, sourceTokens, locale))
      .map((form) => `missing form ${form}`),
  ];
};
