import { ASSISTANT_DAILY_LIMIT, DAILY_LIMIT_TEXT } from '@wayleaf/domain';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { getErrorDetails, isOfflineError, OFFLINE_TEXT } from '@/services/common/errors';

interface QuestionErrorBannerProps {
  error: Error;
  onRetry: () => void;
}

export function QuestionErrorBanner({ error, onRetry }: QuestionErrorBannerProps): ReactElement {
  const { userMessage, resetsAt } = getErrorDetails(error);
  const action = { label: 'Retry', onPress: onRetry };
  if (isOfflineError(error)) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={OFFLINE_TEXT}
        message="Your question is kept until you reconnect."
        action={action}
      />
    );
  }
  if (userMessage === DAILY_LIMIT_TEXT && typeof resetsAt === 'number') {
    const resetTime = `${isToday(resetsAt) ? 'today' : 'tomorrow'} at ${format(resetsAt, 'p')}`;
    return (
      <Banner
        icon="hourglass-outline"
        title={DAILY_LIMIT_TEXT}
        message={`You've asked ${ASSISTANT_DAILY_LIMIT} questions. You can ask again ${resetTime}.`}
      />
    );
  }
  return (
    <Banner
      accent="danger"
      icon="alert-circle-outline"
      title="Couldn't answer, try again"
      message={userMessage}
      action={action}
    />
  );
}
