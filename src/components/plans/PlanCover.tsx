import type { MediaVariant, PlanSummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { InsightCover } from '@/components/insights/InsightCover';
import { Artwork } from '@/components/ui';
import { usePlanTip } from '@/hooks/plans/usePlanTip';

interface PlanCoverProps {
  plan: PlanSummary;
  variant?: MediaVariant;
  className: string;
}

/** The photo of the first saved tip. The plan stores no media id, so a hidden tip never shows. */
export function PlanCover({ plan, variant, className }: PlanCoverProps): ReactElement {
  const tip = usePlanTip(plan.insightIds?.at(0) ?? null);
  if (tip) return <InsightCover insight={tip} variant={variant} className={className} />;
  return <Artwork seed={plan.id} countryCode={plan.city.countryCode} className={className} />;
}
