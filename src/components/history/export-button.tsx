import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useConnectionStatus } from '@/contexts/connection-context';
import { useServices } from '@/contexts/services-context';
import { ApiError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';
import { notify } from '@/lib/notify';

// Without it, Excel reads the file in the computer's legacy encoding. The server cannot send it,
// because decoding a response as text removes it.
const BYTE_ORDER_MARK = '\uFEFF';

interface ExportButtonProps {
  fileName: string;
  fetchCsv: () => Promise<string>;
}

/** Works while the location is offline, which is when the provider is called. */
export function ExportButton({ fileName, fetchCsv }: ExportButtonProps): ReactElement {
  const { shareSheet } = useServices();
  const isOnline = useConnectionStatus() === 'online';
  const { mutate: exportCsv, isPending } = useMutation({
    mutationFn: async () => shareSheet.shareCsvFile(fileName, BYTE_ORDER_MARK + (await fetchCsv())),
    onError: (error) =>
      notify.error(
        error instanceof ApiError ? getErrorMessage(error) : 'Couldn’t share the file. Try again.',
      ),
  });

  return (
    <Button
      label="Export as CSV"
      variant="secondary"
      icon="export-variant"
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={exportCsv}
    />
  );
}
