import { useQuery } from '@tanstack/react-query';

import { createExplanation, getEvidenceIngredientKeys, listCitations } from './generated';
import { referenceDataOptions } from './ingredients';
import { refreshUsage } from './usage';

export function useEvidenceKeysQuery() {
  return useQuery({
    queryKey: ['evidence', 'ingredientKeys'],
    queryFn: ({ signal }) => getEvidenceIngredientKeys({ signal }),
    ...referenceDataOptions,
  });
}

/** Returns undefined while the list of registered keys has not loaded. */
export function useHasEvidence(ingredientKey: string | null): boolean | undefined {
  const { data } = useEvidenceKeysQuery();
  return ingredientKey !== null && data?.ingredientKeys.includes(ingredientKey);
}

export function useCitationsQuery() {
  return useQuery({
    queryKey: ['evidence', 'citations'],
    queryFn: ({ signal }) => listCitations({ signal }),
    staleTime: referenceDataOptions.staleTime,
  });
}

/** Sends one request per mount. The request can use quota, so it is never retried automatically. */
export function useExplanationQuery(ingredientKey: string) {
  return useQuery({
    queryKey: ['explanation', ingredientKey],
    // The request has no abort signal: the server charges it even if the sheet closes first.
    queryFn: ({ client }) =>
      createExplanation({ ingredientKey }).finally(() => void refreshUsage(client)),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    refetchOnWindowFocus: false,
    meta: { persistence: 'never' },
  });
}
