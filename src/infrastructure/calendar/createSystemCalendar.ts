import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import type { CalendarPort } from '../../application/ports/CalendarPort';
import type { ShareOutcome } from '../../application/ports/SharingPort';
import { ALARM_LEAD_MINUTES } from './createFileCalendar';

/**
 * Opens the system's event dialog, which needs no permission. `fallback` takes over where that is
 * refused: below iOS 17, and on an Android phone with no calendar app.
 */
export function createSystemCalendar(fallback: CalendarPort): CalendarPort {
  return {
    async addEvent(event): Promise<ShareOutcome> {
      try {
        await createEventInCalendarAsync({
          title: event.title,
          notes: event.notes,
          startDate: new Date(event.startMs),
          endDate: new Date(event.endMs),
          alarms: [{ relativeOffset: -ALARM_LEAD_MINUTES }],
        });
        return 'shared';
      } catch {
        return fallback.addEvent(event);
      }
    },
  };
}
