import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, InlineError } from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import { getErrorMessage } from '@/lib/api/error-messages';

interface NextPageButtonProps {
  query: UseInfiniteQueryResult;
  label: string;
}

export function NextPageButton({ query, label }: NextPageButtonProps): ReactElement | null {
  const isOnline = useConnectionStatus() === 'online';
  if (!query.hasNextPage) return null;
  return (
    <>
      <InlineError message={query.isFetchNextPageError ? getErrorMessage(query.error) : null} />
      <Button
        label={label}
        variant="secondary"
        isLoading={query.isFetchingNextPage}
        isDisabled={!isOnline}
        onPress={() => void query.fetchNextPage()}
      />
    </>
  );
}
