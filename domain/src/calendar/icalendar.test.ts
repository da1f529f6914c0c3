import ICAL from 'ical.js';
import { afterEach, expect, it, vi } from 'vitest';
import { listCalendarDates } from '../dates';
import { listCancelledEvents, serializeCalendar } from '.';

const EXPORTED_AT = new Date('2027-03-26T23:30:00Z');
const EVENT = { id: 'workout', date: '2027-03-27', title: 'Easy run', description: '' };

function exportAndParse(events, exportedAt = EXPORTED_AT) {
  const calendar = ICAL.Component.fromString(serializeCalendar(events, exportedAt));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

afterEach(() => vi.unstubAllEnvs());

it.each(['Europe/London', 'America/Denver', 'Pacific/Auckland'])(
  'exports four daily workouts from 27 March on their own dates in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const events = listCalendarDates('2027-03-27', 4).map((date) => ({ ...EVENT, id: date, date }));

    const startDates = serializeCalendar(events, EXPORTED_AT).match(/(?<=DTSTART;VALUE=DATE:)\d+/g);

    expect(startDates).toEqual(['20270327', '20270328', '20270329', '20270330']);
  },
);

it('exports a moved event with the same UID and a higher sequence', () => {
  const [original] = exportAndParse([EVENT]);
  const [moved] = exportAndParse(
    [{ ...EVENT, date: '2027-03-29' }],
    new Date('2027-03-26T23:30:05Z'),
  );

  expect(moved.uid).toBe(original.uid);
  expect(moved.sequence).toBeGreaterThan(original.sequence);
});

it('preserves punctuation and emoji in a folded title', () => {
  const title = 'Hills; 6 × 2 min, steep 🏃‍♀️ \\ '.repeat(6);
  expect(exportAndParse([{ ...EVENT, title }])[0].summary).toBe(title);
});

it.each(['\n', '\r', '\r\n'])('escapes the line break %j in a description', (lineBreak) => {
  const description = `Note${lineBreak}END:VEVENT`;
  expect(serializeCalendar([{ ...EVENT, description }], EXPORTED_AT)).toContain(
    'DESCRIPTION:Note\\nEND:VEVENT\r\n',
  );
});

it('cancels an exported event that no longer exists', () => {
  const [event] = exportAndParse(listCancelledEvents([EVENT], [], '2027-03-27'));
  expect(event.component.getFirstPropertyValue('status')).toBe('CANCELLED');
});

it('does not cancel an event that still exists', () => {
  expect(listCancelledEvents([EVENT], [EVENT], '2027-03-27')).toEqual([]);
});

it('does not cancel a past event', () => {
  expect(listCancelledEvents([EVENT], [], '2027-03-28')).toEqual([]);
});
