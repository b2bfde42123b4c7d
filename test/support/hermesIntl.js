// Removes the parts of Intl that Hermes lacks on either platform, so that using one fails here too.
for (const name of [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.NumberFormat.prototype.formatRange;
delete Intl.DateTimeFormat.prototype.formatRange;
