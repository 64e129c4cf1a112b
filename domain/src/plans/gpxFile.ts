import { CATEGORY_LABELS } from '../common';
import { listDayItems, sortPlanItems } from './itemEdits';
import type { PlanItem, PlanSummary } from './plan';
import { listPlanDays } from './planDates';
import { formatPlanDay } from './planText';

/** XML 1.0 cannot represent these characters, even escaped. */
const FORBIDDEN_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

function formatElement(tagName: string, text: string): string {
  const escapedText = text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replace(FORBIDDEN_CHARACTERS, ' ');
  return `<${tagName}>${escapedText}</${tagName}>`;
}

function formatPoint(tagName: 'wpt' | 'rtept', item: PlanItem): string {
  return [
    `<${tagName} lat="${item.lat.toFixed(6)}" lon="${item.lng.toFixed(6)}">`,
    formatElement('name', item.placeName),
    item.note ? formatElement('desc', item.note) : '',
    formatElement('type', CATEGORY_LABELS[item.category]),
    `</${tagName}>`,
  ].join('');
}

function formatRoute(day: number, stops: PlanItem[]): string[] {
  if (stops.length === 0) return [];
  const points = stops.map((stop) => formatPoint('rtept', stop));
  return ['<rte>', formatElement('name', formatPlanDay(day)), ...points, '</rte>'];
}

/** GPX 1.1, with a waypoint for every item and a route for every day that has stops. */
export function formatPlanGpx(plan: PlanSummary, items: readonly PlanItem[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Wayleaf" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${formatElement('name', plan.name)}</metadata>`,
    ...sortPlanItems(items).map((item) => formatPoint('wpt', item)),
    ...listPlanDays(plan).flatMap((day) => formatRoute(day, listDayItems(items, day))),
    '</gpx>\n',
  ].join('\n');
}
