import ICAL from 'ical.js';
import { addCalendarDays, type CalendarDate } from '../dates';

/** SEQUENCE is a 32-bit integer, so it counts seconds from this instant instead of from 1970. */
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0, 1);

/** An all-day event. Its `id` is that of its record, and so the same in every export. */
export interface CalendarEvent {
  id: string;
  date: CalendarDate;
  title: string;
  description: string;
  isCancelled?: boolean;
}

/** Returns a cancellation for each upcoming event of the previous export that no longer exists. */
export function listCancelledEvents(
  previousEvents: readonly CalendarEvent[],
  currentEvents: readonly CalendarEvent[],
  today: CalendarDate,
): CalendarEvent[] {
  const currentIds = new Set(currentEvents.map((event) => event.id));
  return previousEvents
    .filter((event) => event.date >= today && !currentIds.has(event.id))
    .map((event) => ({ ...event, description: '', isCancelled: true }));
}

/** ical.js escapes line feeds but not carriage returns. */
function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

function buildEventComponent(event: CalendarEvent, exportedAt: Date): ICAL.Component {
  const properties = {
    uid: `${event.id}@taperline`,
    dtstamp: ICAL.Time.fromJSDate(exportedAt, true),
    // A calendar replaces an imported event only with one that has a higher sequence.
    sequence: Math.floor((exportedAt.getTime() - SEQUENCE_EPOCH_MS) / 1000),
    dtstart: ICAL.Time.fromDateString(event.date),
    dtend: ICAL.Time.fromDateString(addCalendarDays(event.date, 1)),
    summary: normalizeLineBreaks(event.title),
    description: normalizeLineBreaks(event.description),
    status: event.isCancelled ? 'CANCELLED' : 'CONFIRMED',
    transp: 'TRANSPARENT',
  };
  const component = new ICAL.Component('vevent');
  for (const [name, value] of Object.entries(properties))
    component.addPropertyWithValue(name, value);
  return component;
}

/** Returns the text of an RFC 5545 file. */
export function serializeCalendar(events: readonly CalendarEvent[], exportedAt: Date): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Taperline//Calendar//EN');
  calendar.addPropertyWithValue('x-wr-calname', 'Taperline');
  for (const event of events) calendar.addSubcomponent(buildEventComponent(event, exportedAt));
  return `${calendar.toString()}\r\n`;
}
