import { getDeviceIcon } from './device-icon';

test.each([
  ['iot', 'Driveway Camera', 'cctv'],
  ['iot', 'Porch light', 'lightbulb-outline'],
  ['iot', 'Doorbell camera', 'doorbell-video'],
  ['other', 'Office Printer', 'printer-outline'],
] as const)('selects the icon of the %s device "%s" by its name', (type, name, expectedIcon) => {
  expect(getDeviceIcon({ type, name })).toBe(expectedIcon);
});

test('uses the icon of the type when the name says nothing', () => {
  expect(getDeviceIcon({ type: 'iot', name: 'Espressif 4F2A' })).toBe('home-automation');
});

test('ignores the name of a device whose type has its own icon', () => {
  expect(getDeviceIcon({ type: 'laptop', name: 'Camera editing' })).toBe('laptop');
});
