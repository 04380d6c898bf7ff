import { buildRenderReport, buildRequestReport } from './build-report';
import { ApiError, type ApiErrorCode } from '../api/api-error';

function buildFailure(path: string, code: ApiErrorCode = 'timeout', status?: number) {
  return { method: 'GET', path, error: new ApiError(code, 'Maple Street', { status }) };
}

test('a render report keeps the frames, without the message or file paths', () => {
  const error = new TypeError(
    'No A4:11:62:0B:3C:9D for homeowner@example.com\n  at Homeowner (Home:1:2)',
  );
  error.stack = [
    `TypeError: ${error.message}`,
    '    at DeviceRow (address at /var/containers/Bundle/6F1C2A90-7B1E/main.jsbundle:1:2345)',
    '    at map (native)',
    '    at renderWithHooks (address at index.android.bundle:1:678)',
  ].join('\n');

  expect(buildRenderReport(error)).toEqual({
    kind: 'render',
    errorType: 'TypeError',
    stackFrames: ['DeviceRow:1:2345', 'renderWithHooks:1:678'],
  });
});

test('a thrown string is left out of the report', () => {
  expect(buildRenderReport('Maple Street')).toEqual({ kind: 'render', errorType: 'NonError' });
});

test.each([
  ['/locations/6f1c2a90-7b1e-4c55-9d0a-2f6f3d1b8e44/speed-tests', '/locations/:id/speed-tests'],
  ['/this-phone?ipAddress=192.168.1.20', '/this-phone'],
  ['/invites/abcd-efgh-jkmn/accept', '/invites/:id/accept'],
])('reports %s as %s', (path, route) => {
  expect(buildRequestReport(buildFailure(path))?.route).toBe(`GET ${route}`);
});

test.each([
  ['gateway_offline', 409],
  ['network_error', undefined],
] as const)('does not report %s', (code, status) => {
  expect(buildRequestReport(buildFailure('/locations', code, status))).toBeNull();
});
