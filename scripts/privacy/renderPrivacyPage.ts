import type { I18n, MessageDescriptor } from '@lingui/core';
import escapeHtml from 'lodash/escape';
import type { PolicySection, PrivacyPolicy } from '../../src/presentation/legal/privacyPolicy';

export interface PageLanguage {
  /** The language's name for itself. */
  nativeName: string;
  i18n: I18n;
}

function renderMessage(message: MessageDescriptor, i18n: I18n): string {
  return escapeHtml(i18n.t(message));
}

function renderLink(url: string, text: string): string {
  return `<a href="${escapeHtml(url)}">${escapeHtml(text)}</a>`;
}

function renderLanguageLink({ nativeName, i18n }: PageLanguage): string {
  return renderLink(`#${i18n.locale}`, nativeName);
}

function renderSection({ heading, paragraphs, links = [] }: PolicySection, i18n: I18n): string {
  return [
    `<h2>${renderMessage(heading, i18n)}</h2>`,
    ...paragraphs.map((paragraph) => `<p>${renderMessage(paragraph, i18n)}</p>`),
    ...links.map(({ title, url }) => `<p>${renderLink(url, i18n.t(title))}</p>`),
  ].join('\n');
}

function renderArticle(policy: PrivacyPolicy, i18n: I18n, supportEmail?: string): string {
  return [
    `<article id="${i18n.locale}" lang="${i18n.locale}">`,
    `<h1>Wattvane: ${renderMessage(policy.title, i18n)}</h1>`,
    `<p><strong>${renderMessage(policy.summary, i18n)}</strong></p>`,
    ...policy.sections.map((section) => renderSection(section, i18n)),
    supportEmail ? `<p>${renderLink(`mailto:${supportEmail}`, supportEmail)}</p>` : '',
    '</article>',
  ].join('\n');
}

/** A self-contained HTML page with the policy once for each of `languages`. */
export function renderPrivacyPage(
  policy: PrivacyPolicy,
  languages: PageLanguage[],
  supportEmail?: string,
): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Wattvane: Privacy policy</title>
<style>
body { max-width: 40rem; margin: auto; padding: 1rem; font: 1rem/1.5 system-ui, sans-serif; }
article { margin-bottom: 4rem; }
</style>
<nav>${languages.map(renderLanguageLink).join(' · ')}</nav>
<main>
${languages.map(({ i18n }) => renderArticle(policy, i18n, supportEmail)).join('\n')}
</main>
</html>`;
}
