import { useCurrentUser } from '@/api/account';
import { hasErrorCode } from '@/api/errors';
import { useExplanationQuery } from '@/api/evidence';
import { getRemainingCount, useUsageQuery } from '@/api/usage';
import { AppText } from '@/components/ui/AppText';
import { LimitNotice } from '@/components/ui/LimitNotice';
import { LoadErrorView } from '@/components/ui/LoadErrorView';
import { Notice } from '@/components/ui/Notice';

import { EvidenceDetails } from './EvidenceDetails';
import { EvidenceMeter } from './EvidenceMeter';
import { ExplanationHeader } from './ExplanationHeader';
import { ExplanationSkeleton } from './ExplanationSkeleton';
import { NoEvidenceView } from './NoEvidenceView';

interface RequestedExplanationProps {
  name: string;
  ingredientKey: string;
  onUpgrade: () => void;
}

export function RequestedExplanation({
  name,
  ingredientKey,
  onUpgrade,
}: RequestedExplanationProps) {
  const { plan } = useCurrentUser();
  const { data: usage } = useUsageQuery();
  const { data: explanation, error, isPaused, refetch } = useExplanationQuery(ingredientKey);

  const isAtLimit = usage !== undefined && getRemainingCount(usage.explanations) === 0;
  const limitNotice = <LimitNotice limitType="explanations" plan={plan} onUpgrade={onUpgrade} />;

  function renderBody() {
    if (hasErrorCode(error, 'quota_exceeded')) return limitNotice;
    if (error || isPaused) return <LoadErrorView onRetry={refetch} />;
    if (!explanation) return <ExplanationSkeleton />;
    if (!explanation.evidence) return <NoEvidenceView />;
    return (
      <>
        <AppText>{explanation.text}</AppText>
        {explanation.textSource === 'registry' && (
          <Notice
            tone="neutral"
            message="No AI answer this time, so this is our research summary. It didn't count toward your limit."
          />
        )}
        {isAtLimit && limitNotice}
        <EvidenceDetails evidence={explanation.evidence} />
      </>
    );
  }

  return (
    <>
      <ExplanationHeader name={name} ingredientKey={ingredientKey}>
        {explanation?.evidence && <EvidenceMeter level={explanation.evidence.evidenceLevel} />}
      </ExplanationHeader>
      {renderBody()}
    </>
  );
}
