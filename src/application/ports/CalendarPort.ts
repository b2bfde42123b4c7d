import type { TimeSpan } from '../../domain/time/marketTime';
import type { ShareOutcome } from './SharingPort';

export interface CalendarEvent extends TimeSpan {
  title: string;
  notes: string;
}

export interface CalendarPort {
  /** Offers the event to the user's calendar. It never reads the calendar. */
  addEvent(event: CalendarEvent): Promise<ShareOutcome>;
}
