import { randomUUID } from 'expo-crypto';
import { generateIcsCalendar, type IcsEvent } from 'ts-ics';
import type { CalendarPort } from '../../application/ports/CalendarPort';
import type { ShareOutcome, SharingPort } from '../../application/ports/SharingPort';

const FILE_NAME = 'wattvane-plan.ics';
const PRODUCT_ID = '-//Wattvane//Planner//EN';

export const ALARM_LEAD_MINUTES = 5;

/** Shares each event as an iCalendar file with an alarm. */
export function createFileCalendar(sharing: Pick<SharingPort, 'shareCalendarFile'>): CalendarPort {
  return {
    async addEvent({ title, notes, startMs, endMs }): Promise<ShareOutcome> {
      const event: IcsEvent = {
        uid: randomUUID(),
        stamp: { date: new Date() },
        start: { date: new Date(startMs) },
        end: { date: new Date(endMs) },
        summary: title,
        description: notes,
        alarms: [
          {
            action: 'DISPLAY',
            description: 'Wattvane',
            trigger: { type: 'relative', value: { before: true, minutes: ALARM_LEAD_MINUTES } },
          },
        ],
      };
      const content = generateIcsCalendar({ version: '2.0', prodId: PRODUCT_ID, events: [event] });
      return sharing.shareCalendarFile(FILE_NAME, content);
    },
  };
}
