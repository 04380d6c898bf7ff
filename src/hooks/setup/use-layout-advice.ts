import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import {
  getGetLayoutAdviceQueryKey,
  getLayoutAdvice,
} from '@/lib/api/generated/endpoints/locations';
import type { Layout, LayoutAdvice } from '@/lib/api/generated/models';

interface LayoutAdviceState {
  advice: LayoutAdvice | undefined;
  isUnavailable: boolean;
}

/** The server's estimate for `layout`. The previous one is returned while the next one loads. */
export function useLayoutAdvice(layout: Layout | undefined): LayoutAdviceState {
  const { data, isError, isPaused } = useQuery({
    queryKey: getGetLayoutAdviceQueryKey(layout),
    queryFn: layout ? ({ signal }) => getLayoutAdvice(layout, { signal }) : skipToken,
    placeholderData: keepPreviousData,
  });
  const isUnavailable = isError || isPaused;
  return { advice: layout && !isUnavailable ? data : undefined, isUnavailable };
}
