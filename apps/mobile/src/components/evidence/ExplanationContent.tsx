import { hasErrorCode } from '@/api/errors';
import { useHasEvidence } from '@/api/evidence';
import { useCatalogEstimateQuery } from '@/api/mealEstimates';
import { LoadErrorView } from '@/components/ui/LoadErrorView';

import { ExplanationHeader } from './ExplanationHeader';
import { ExplanationSkeleton } from './ExplanationSkeleton';
import { NoEvidenceView } from './NoEvidenceView';
import { RequestedExplanation } from './RequestedExplanation';

interface ExplanationContentProps {
  name: string;
  knownKey: string | null;
  onUpgrade: () => void;
}

export function ExplanationContent({ name, knownKey, onUpgrade }: ExplanationContentProps) {
  // A name that was just typed, or saved offline, has no key until the server resolves it.
  const { data, error, isPaused, refetch } = useCatalogEstimateQuery(
    knownKey === null ? [{ name, amount: null, unit: 'g' }] : [],
  );
  const ingredientKey = knownKey ?? data?.ingredients[0]?.ingredientKey ?? null;
  const hasEvidence = useHasEvidence(ingredientKey);

  if (ingredientKey !== null && hasEvidence !== false) {
    return <RequestedExplanation name={name} ingredientKey={ingredientKey} onUpgrade={onUpgrade} />;
  }

  function renderBody() {
    if (knownKey || data || hasErrorCode(error, 'validation_error')) return <NoEvidenceView />;
    return error || isPaused ? <LoadErrorView onRetry={refetch} /> : <ExplanationSkeleton />;
  }

  return (
    <>
      <ExplanationHeader name={name} ingredientKey={ingredientKey} />
      {renderBody()}
    </>
  );
}
