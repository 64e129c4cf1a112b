import { addCalendarDays, type CalendarDate } from '../common';
import { listDayItems } from './itemEdits';
import type { PlanItem, PlanSummary } from './plan';
import { listPlanDays } from './planDates';

// The format is iCalendar, RFC 5545.

const MAX_LINE_BYTES = 75;

function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|\r|\n/g, '\\n')
    .replace(/[\u0000-\u001f\u007f]/g, ' ');
}

/** Breaks between code points, so that no UTF-8 sequence is split. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const characterBytes = encoder.encode(character).length;
    if (byteCount + characterBytes > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += characterBytes;
  }
  return foldedLine;
}

const formatDate = (date: CalendarDate): string => date.replaceAll('-', '');

function describeStop({ placeName, note }: PlanItem, index: number): string {
  return `${index + 1}. ${placeName}${note ? ` – ${note}` : ''}`;
}

/** One all-day event for each day, so that it has the same date in every time zone. */
export function formatPlanCalendar(
  plan: PlanSummary & { startDate: CalendarDate },
  items: readonly PlanItem[],
  exportedAt: Date,
): string {
  const events = listPlanDays(plan).flatMap((day) => [
    'BEGIN:VEVENT',
    `UID:wayleaf-${plan.id}-day-${day}`,
    `DTSTAMP:${exportedAt.toISOString().replace(/[-:]|\.\d+/g, '')}`,
    `DTSTART;VALUE=DATE:${formatDate(addCalendarDays(plan.startDate, day - 1))}`,
    `DTEND;VALUE=DATE:${formatDate(addCalendarDays(plan.startDate, day))}`,
    `SUMMARY:${escapeText(`${plan.name}: day ${day}`)}`,
    `LOCATION:${escapeText(plan.city.name)}`,
    `DESCRIPTION:${escapeText(listDayItems(items, day).map(describeStop).join('\n'))}`,
    'TRANSP:TRANSPARENT',
    'END:VEVENT',
  ]);
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Wayleaf//Plans//EN',
    ...events,
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
