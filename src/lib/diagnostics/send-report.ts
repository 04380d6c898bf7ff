import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { buildRequestReport, type ErrorReport } from './build-report';
import { loadIsDiagnosticsEnabled } from './preference';
import type { Transport } from '../../services/transport';
import { getUploadDiagnosticsUrl } from '../api/generated/endpoints/diagnostics';
import type { DiagnosticUpload } from '../api/generated/models';
import type { RequestFailure } from '../api/send-request';

/** Uploads `report` once, unless the user has opted out. A failed upload is dropped. */
export function sendReport(transport: Transport, report: ErrorReport): void {
  uploadReport(transport, report).catch(() => undefined);
}

/** Returns a function that reports each distinct fault once, so an outage causes no flood. */
export function createFailureReporter(transport: Transport): (failure: RequestFailure) => void {
  const sentReports = new Set<string>();
  return (failure) => {
    const report = buildRequestReport(failure);
    const signature = JSON.stringify(report);
    if (report && !sentReports.has(signature)) {
      sentReports.add(signature);
      sendReport(transport, report);
    }
  };
}

async function uploadReport(
  transport: Transport,
  { stackFrames, ...reportFields }: ErrorReport,
): Promise<void> {
  if (!(await loadIsDiagnosticsEnabled())) {
    return;
  }
  const fields: DiagnosticUpload = {
    ...reportFields,
    appVersion: Constants.expoConfig?.version ?? '0',
    osName: Platform.OS,
    osVersion: String(Platform.Version),
  };
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) body.append(name, String(value));
  }
  if (stackFrames) {
    body.append('stack', new Blob([stackFrames.join('\n')], { type: 'text/plain' }), 'stack.txt');
  }
  // The generated client is bypassed because it adds the session token.
  await transport.fetch(getUploadDiagnosticsUrl(), { method: 'POST', body, credentials: 'omit' });
}
