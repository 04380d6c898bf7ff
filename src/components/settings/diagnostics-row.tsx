import { useEffect, useState, type ReactElement } from 'react';

import { ListRow, Switch } from '@/components/ui';
import { loadIsDiagnosticsEnabled, saveIsDiagnosticsEnabled } from '@/lib/diagnostics/preference';
import { notify } from '@/lib/notify';

const LABEL = 'Share diagnostics';

export function DiagnosticsRow(): ReactElement {
  const [isEnabled, setIsEnabled] = useState<boolean>();

  useEffect(() => {
    // Nothing is uploaded while the choice cannot be read.
    loadIsDiagnosticsEnabled().then(setIsEnabled, () => setIsEnabled(false));
  }, []);

  function saveChoice(value: boolean): void {
    saveIsDiagnosticsEnabled(value).then(
      () => setIsEnabled(value),
      () => notify.error('Couldn’t save that on this phone. Try again.'),
    );
  }

  return (
    <ListRow
      icon="chart-box-outline"
      tone="info"
      title={LABEL}
      subtitle="Error reports, never linked to you or your network"
      control={
        isEnabled !== undefined && <Switch label={LABEL} value={isEnabled} onChange={saveChoice} />
      }
    />
  );
}
