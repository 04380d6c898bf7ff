import { parseAlertLink } from './alert-link';

const locationId = '7670423c-dbdf-40f4-a3c2-0833a499b393';
const alertId = '4059333d-0fcb-4462-bc1d-1fad632d13e0';

test('reads the location and the alert', () => {
  expect(parseAlertLink(`trellis://alert/${locationId}/${alertId}`)).toEqual({
    locationId,
    alertId,
  });
});

test.each([`trellis://alert/${locationId}`, 'trellis://invite/ABCD'])('ignores %s', (url) => {
  expect(parseAlertLink(url)).toBeNull();
});
