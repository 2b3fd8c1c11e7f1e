import type { ReportReason, ReportTargetType } from '@/api/generated';

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  harmful_health_claim: 'Harmful health claim',
  other: 'Something else',
};

export const TARGET_NAMES: Record<ReportTargetType, string> = {
  post: 'post',
  comment: 'comment',
  user: 'account',
};
