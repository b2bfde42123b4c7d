import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { createFileCalendar } from '../../../src/infrastructure/calendar/createFileCalendar';
import { createSystemCalendar } from '../../../src/infrastructure/calendar/createSystemCalendar';

jest.mock('expo-calendar/legacy', () => ({ createEventInCalendarAsync: jest.fn() }));

const EVENT = {
  title: 'Car; van, bike',
  notes: '30 kWh\nEND:VEVENT',
  startMs: Date.parse('2027-01-08T01:00Z'),
  endMs: Date.parse('2027-01-08T03:45Z'),
};

async function addEvent() {
  const shareCalendarFile = jest.fn().mockResolvedValue('shared');
  await createSystemCalendar(createFileCalendar({ shareCalendarFile })).addEvent(EVENT);
  return shareCalendarFile.mock.lastCall?.[1].split('\r\n');
}

test("the system's dialog opens filled in, and no file is shared", async () => {
  expect(await addEvent()).toBeUndefined();
  expect(createEventInCalendarAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      title: EVENT.title,
      startDate: new Date(EVENT.startMs),
      endDate: new Date(EVENT.endMs),
    }),
  );
});

describe('where the dialog is refused', () => {
  beforeEach(() => {
    jest.mocked(createEventInCalendarAsync).mockRejectedValueOnce(new Error('Missing permission'));
  });

  test('a file with an alarm is shared', async () => {
    expect(await addEvent()).toEqual(
      expect.arrayContaining([
        'DTSTART:20270108T010000Z',
        'DTEND:20270108T034500Z',
        'BEGIN:VALARM',
        'TRIGGER:-PT5M',
      ]),
    );
  });

  test("the user's text stays text in the file", async () => {
    expect(await addEvent()).toEqual(
      expect.arrayContaining(['SUMMARY:Car\\; van\\, bike', 'DESCRIPTION:30 kWh\\nEND:VEVENT']),
    );
  });
});
