import { getRemainingCount } from '@/api/usage';

import { Badge } from './Badge';

interface QuotaBadgeProps {
  /** Undefined while the usage is unknown, which renders nothing. */
  usage: { usedCount: number; dailyLimit: number } | undefined;
}

/** Shows the remaining count, not the used count. */
export function QuotaBadge({ usage }: QuotaBadgeProps) {
  if (!usage) return null;

  const remainingCount = getRemainingCount(usage);

  return (
    <Badge
      icon="sparks"
      tone={remainingCount === 0 ? 'warning' : 'brand'}
      label={`${remainingCount}/${usage.dailyLimit} today`}
    />
  );
}
