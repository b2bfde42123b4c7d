import { setupI18n } from '@lingui/core';
import { renderPrivacyPage } from '../../../scripts/privacy/renderPrivacyPage';
import { PRIVACY_POLICY } from '../../../src/presentation/legal/privacyPolicy';

function createLanguage(locale: string, messages = {}) {
  return { nativeName: locale, i18n: setupI18n({ locale, messages: { [locale]: messages } }) };
}

const ENGLISH = createLanguage('en');

test("the page has every paragraph of the app's policy", () => {
  const page = renderPrivacyPage(PRIVACY_POLICY, [ENGLISH]);
  for (const { message } of PRIVACY_POLICY.sections.flatMap(({ paragraphs }) => paragraphs)) {
    expect(page).toContain(`<p>${message}</p>`);
  }
});

test('each language has its own article, with the text escaped', () => {
  const german = createLanguage('de', { [PRIVACY_POLICY.title.id]: 'Daten & <Schutz>' });
  expect(renderPrivacyPage(PRIVACY_POLICY, [ENGLISH, german])).toContain(
    '<article id="de" lang="de">\n<h1>Wattvane: Daten &amp; &lt;Schutz&gt;</h1>',
  );
});

test('the page links the support address only if one is set', () => {
  expect(renderPrivacyPage(PRIVACY_POLICY, [ENGLISH])).not.toContain('mailto:');
  expect(renderPrivacyPage(PRIVACY_POLICY, [ENGLISH], 'help@example.org')).toContain(
    'href="mailto:help@example.org"',
  );
});
