import type { Meal } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { canAnalyzePhoto } from '@/utils/meals';

import { AnalysisButton } from './AnalysisButton';

interface PhotoAnalysisButtonProps {
  meal: Meal & { localPhoto: string | null };
  /** Whether the meal's draft holds a finished analysis. */
  hasLocalAnalysis?: boolean;
  onPress: () => void;
}

/** Renders nothing unless the meal has a photo whose estimate it does not use. */
export function PhotoAnalysisButton({ meal, hasLocalAnalysis, onPress }: PhotoAnalysisButtonProps) {
  const isOnline = useIsOnline();
  // The server returns a finished analysis without a charge, also at the daily limit.
  const isAnalysisReady = hasLocalAnalysis || (isOnline && meal.aiStatus === 'done');

  if (!canAnalyzePhoto(meal)) return null;

  return isAnalysisReady ? (
    <Button
      label="Use the AI estimate"
      icon="sparks"
      variant="secondary"
      color="brand"
      onPress={onPress}
    />
  ) : (
    <AnalysisButton label="Analyze photo" onPress={onPress} />
  );
}
