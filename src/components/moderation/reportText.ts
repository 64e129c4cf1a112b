import { groupBy, type Report, type ReportReason, type ReportTarget } from '@wayleaf/domain';

import type { IconName } from '@/components/ui';

export const TARGET_NOUNS: Record<ReportTarget['targetType'], string> = {
  insight: 'insight',
  trip: 'trip',
  user: 'profile',
};

interface ReasonText {
  label: string;
  description: string;
  icon: IconName;
}

export const REASON_TEXTS: Record<ReportReason, ReasonText> = {
  spam: { label: 'Spam', description: 'Ads, scams or repeated posts', icon: 'megaphone-outline' },
  offensive: {
    label: 'Offensive',
    description: 'Hate, harassment, nudity or violence',
    icon: 'warning-outline',
  },
  false: {
    label: 'False',
    description: 'Made up, misleading or pretending to be someone',
    icon: 'help-circle-outline',
  },
  other: { label: 'Something else', description: "It doesn't belong here", icon: 'flag-outline' },
};

/** Returns labels such as "Spam × 2", the most frequent reason first. */
export function listReasonLabels(reports: readonly Report[]): string[] {
  return [...groupBy(reports, ({ reason }) => reason)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([reason, { length }]) => REASON_TEXTS[reason].label + (length > 1 ? ` × ${length}` : ''));
}
