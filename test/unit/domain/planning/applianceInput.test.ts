import {
  parseAppliance,
  type ApplianceDraft,
} from '../../../../src/domain/planning/applianceInput';

const DRAFT: ApplianceDraft = {
  name: ' Boiler ',
  energyKWh: '4,5 kWh',
  drawKind: 'duration',
  duration: '2',
  power: '',
  readyByMinute: '',
};

test('an appliance needs no deadline', () => {
  expect(parseAppliance(DRAFT, []).value).toEqual({
    name: 'Boiler',
    energyKWh: 4.5,
    draw: { durationMinutes: 120 },
    readyByMinute: null,
  });
});

test.each(['2,5', '2.5 h', '2:30', '2 h 30 min', '150 min'])('"%s" is 150 minutes', (duration) => {
  expect(parseAppliance({ ...DRAFT, duration }, []).value?.draw).toEqual({ durationMinutes: 150 });
});

test.each([{ duration: '0' }, { drawKind: 'power', energyKWh: '80', power: '2,3' }] as const)(
  'a run of %j is refused for its length',
  (changes) => {
    expect(parseAppliance({ ...DRAFT, ...changes }, []).errors?.draw?.code).toBe('run-length');
  },
);

test("another appliance's name is refused", () => {
  expect(parseAppliance(DRAFT, ['boiler']).errors).toEqual({ name: { code: 'duplicate-name' } });
});
