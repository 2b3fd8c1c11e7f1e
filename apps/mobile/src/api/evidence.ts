import { useQuery, useQueryClient } from '@tanstack/react-query';

import { createExplanation, getEvidenceIngredientKeys, listCitations } from './generated';
import { referenceDataOptions } from './ingredients';
import { usageQueryKey } from './usage';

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
  const queryClient = useQueryClient();

  async function refreshUsage() {
    // Invalidation alone reuses a first load that is still in flight, which has the earlier count.
    await queryClient.cancelQueries({ queryKey: usageQueryKey });
    await queryClient.invalidateQueries({ queryKey: usageQueryKey });
  }

  return useQuery({
    queryKey: ['explanation', ingredientKey],
    // The request has no abort signal: the server charges it even if the sheet closes first.
    queryFn: () => createExplanation({ ingredientKey }).finally(() => void refreshUsage()),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    refetchOnWindowFocus: false,
    meta: { persistence: 'never' },
  });
}
