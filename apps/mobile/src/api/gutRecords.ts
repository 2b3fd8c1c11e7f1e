import { useInfiniteQuery } from '@tanstack/react-query';

import { getGutRecord, type GutRecord, listGutRecords } from './generated';
import { fetchSnapshot, type JournalResource } from './journalSnapshots';
import { cursorPagination } from './pagination';

export const gutRecordResource: JournalResource<GutRecord> = {
  queryKey: ['gutRecords'],
  listEntries: (params, signal) => listGutRecords(params, { signal }),
  getEntry: (recordId, signal) => getGutRecord(recordId, { signal }),
};

export function useGutRecordHistoryQuery() {
  return useInfiniteQuery({
    queryKey: [...gutRecordResource.queryKey, 'list', 'history'],
    queryFn: ({ pageParam, signal }) =>
      fetchSnapshot(() => listGutRecords({ cursor: pageParam }, { signal })),
    ...cursorPagination,
  });
}
