export function buildEcbFile(ratesByDate: Record<string, Record<string, number | string>>): string {
  const days = Object.entries(ratesByDate).map(([date, rates]) => {
    const cubes = Object.entries(rates).map(
      ([currency, rate]) => `<Cube currency="${currency}" rate="${rate}"/>`,
    );
    return `<Cube time="${date}">${cubes.join('')}</Cube>`;
  });
  return `<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">
<gesmes:Sender><gesmes:name>European Central Bank</gesmes:name></gesmes:Sender>
<Cube>${days.join('\n')}</Cube>
</gesmes:Envelope>`;
}
