import type { ComponentProps } from 'react';

import type { BillingAction } from '@/api/billing';
import { getErrorMessage } from '@/api/errorMessages';
import { ApiError } from '@/api/errors';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { BillingResult } from '@/services';

type NoticeProps = ComponentProps<typeof Notice>;

const RESULT_NOTICES: Record<Exclude<BillingResult, 'success'>, NoticeProps> = {
  cancelled: { tone: 'neutral', message: "Canceled. You haven't been charged." },
  pending: {
    icon: 'clock',
    message: 'Waiting for approval. Premium starts as soon as the store confirms your payment.',
  },
  unconfirmed: {
    icon: 'sync',
    message:
      "Your purchase is safe, but we couldn't confirm it yet. Tap Restore purchases to try again.",
  },
  nothingToRestore: {
    tone: 'neutral',
    message: 'Nothing to restore. This store account has no active subscription.',
  },
};

const STORE_ERROR_MESSAGES: Record<BillingAction, string> = {
  purchase: "The purchase didn't go through. Check your payment method and try again.",
  restore: "We couldn't check your purchases. Please try again.",
};

interface BillingNoticeProps {
  action: BillingAction;
  result: BillingResult | undefined;
  error: Error | null;
}

/** States why the last purchase or restore did not lead to Premium. */
export function BillingNotice({ action, result, error }: BillingNoticeProps) {
  if (error) {
    const message =
      error instanceof ApiError ? getErrorMessage(error) : STORE_ERROR_MESSAGES[action];
    return <AnnouncedNotice tone="error" icon="error" message={message} />;
  }
  if (!result || result === 'success') return null;

  return <AnnouncedNotice {...RESULT_NOTICES[result]} />;
}

function AnnouncedNotice(props: NoticeProps) {
  useAnnouncement(props.message);

  return <Notice {...props} />;
}
