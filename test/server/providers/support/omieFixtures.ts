/** Period n costs n + 0.5 in Portugal and n + 0.25 in Spain. */
export function buildOmieFile(date = '2026-11-10', periodCount = 96): string {
  const rows = Array.from({ length: periodCount }, (_, index) => {
    const period = index + 1;
    return `${date.replaceAll('-', ';')};${period};${period}.5;${period}.25;\r\n`;
  });
  return `MARGINALPDBC;\r\n${rows.join('')}*\r\n`;
}
