import {
  formatPlanCalendar,
  formatPlanGpx,
  type PlanItem,
  type PlanSummary,
} from '@wayleaf/domain';

import { showErrorToast, type SheetAction } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';

/** The calendar action exists only for a plan with a start date. */
export function usePlanExportActions(plan: PlanSummary, items: readonly PlanItem[]): SheetAction[] {
  const { device } = useDependencies();
  const { startDate } = plan;

  function shareFile(extension: string, mimeType: string, text: string): void {
    device.sharing.shareTextFile(`${plan.name}.${extension}`, mimeType, text).catch(showErrorToast);
  }

  const gpxAction: SheetAction = {
    label: 'Export as GPX',
    description: 'Your stops and routes, for offline map apps',
    icon: 'navigate-outline',
    onPress: () => shareFile('gpx', 'application/gpx+xml', formatPlanGpx(plan, items)),
  };
  if (!startDate) return [gpxAction];
  const calendarAction: SheetAction = {
    label: 'Export to calendar',
    description: 'One all-day event for each day',
    icon: 'calendar-outline',
    onPress() {
      const text = formatPlanCalendar({ ...plan, startDate }, items, new Date());
      shareFile('ics', 'text/calendar', text);
    },
  };
  return [calendarAction, gpxAction];
}
