import { z } from 'zod';

import { documentIdSchema, groupBy, HOUR_SECONDS, type CallableContract } from '../common';

export const AUTO_HIDE_REPORT_COUNT = 3;

export const REPORT_REASONS = ['spam', 'offensive', 'false', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const reportTargetSchema = z.object({
  targetType: z.enum(['insight', 'trip', 'user']),
  targetId: documentIdSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export interface OwnedReportTarget extends ReportTarget {
  targetOwnerId: string;
}

/** `reports/{targetId}_{reporterId}`, prefixed with `{targetType}:` if another type has that id. */
export interface Report extends OwnedReportTarget {
  id: string;
  /** Equal to `targetId` for an insight, otherwise null. */
  insightId: string | null;
  reporterId: string;
  reason: ReportReason;
  status: 'open' | 'resolved';
  createdAt: number;
}

/** `restrictions/{targetType}_{targetId}`: exists until a moderator's `restrict` is undone. */
export interface Restriction extends OwnedReportTarget {
  id: string;
  moderatorId: string;
  createdAt: number;
}

/** The open reports about one target. */
export interface ReportGroup extends OwnedReportTarget {
  id: string;
  reports: Report[];
}

/** `restrict` hides an insight or a trip and suspends a user. Both resolve the open reports. */
const moderationActionSchema = z.enum(['restrict', 'restore']);
export type ModerationAction = z.infer<typeof moderationActionSchema>;

export const reportContentContract = {
  name: 'reportContent',
  request: reportTargetSchema.extend({ reason: z.enum(REPORT_REASONS) }),
  response: z.custom<{ reportId: string }>(),
  rateLimit: { maxCalls: 20, windowSeconds: HOUR_SECONDS },
} satisfies CallableContract;

export const moderateContentContract = {
  name: 'moderateContent',
  request: reportTargetSchema.extend({ action: moderationActionSchema }),
  response: z.custom<Record<string, never>>(),
  rateLimit: { maxCalls: 600, windowSeconds: HOUR_SECONDS },
} satisfies CallableContract;

export function getTargetKey({ targetType, targetId }: ReportTarget): string {
  return `${targetType}_${targetId}`;
}

/** Groups are in the order of each target's first report in `reports`. */
export function groupReportsByTarget(reports: readonly Report[]): ReportGroup[] {
  return [...groupBy(reports, getTargetKey)].map(([id, targetReports]) => {
    const [{ targetType, targetId, targetOwnerId }] = targetReports;
    return { id, targetType, targetId, targetOwnerId, reports: targetReports };
  });
}
