import { keepPreviousData } from '@tanstack/react-query';
import {
  groupReportsByTarget,
  type Report,
  type ReportGroup,
  type Restriction,
} from '@wayleaf/domain';
import { useState } from 'react';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';
import { fetchDocuments, watchDocuments, type PageCursor } from '@/services/common/documents';
import { createQueryKey } from '@/services/common/queryKeys';
import { fetchRestrictionPage, queryOpenReports } from '@/services/moderation/queue';

const REPORTS_PER_PAGE = 30;

/** One listener covers all loaded pages, so the next page raises its limit. */
export function useReportQueue(): PagedQuery<ReportGroup> {
  const { backend } = useDependencies();
  const [reportLimit, setReportLimit] = useState(REPORTS_PER_PAGE);
  const reportsQuery = queryOpenReports(backend, reportLimit);
  const { data, error, refetch, isPlaceholderData } = useLiveQuery<Report[]>({
    queryKey: createQueryKey('reports', { reportLimit }),
    queryFn: () => fetchDocuments<Report>(reportsQuery),
    subscribe: watchDocuments<Report>(reportsQuery),
    placeholderData: keepPreviousData,
  });
  const hasNextPage = data?.length === reportLimit;
  return {
    data: data && groupReportsByTarget(data),
    error,
    refetch,
    hasNextPage,
    isFetchingNextPage: isPlaceholderData,
    isFetchNextPageError: false,
    loadNextPage() {
      if (hasNextPage) setReportLimit(reportLimit + REPORTS_PER_PAGE);
    },
  };
}

export function useRestrictions(): PagedQuery<Restriction> {
  const { backend } = useDependencies();
  return usePagedQuery<Restriction, PageCursor>({
    queryKey: createQueryKey('restrictions'),
    fetchPage: (cursor) => fetchRestrictionPage(backend, cursor),
  });
}
