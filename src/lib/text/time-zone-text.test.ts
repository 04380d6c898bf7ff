import { formatUtcOffset, getTimeZoneCity, searchTimeZones } from './time-zone-text';

const ZONES = [
  { name: 'America/Sao_Paulo', country: 'Brazil', region: null, utcOffsetMinutes: -180 },
  {
    name: 'America/Los_Angeles',
    country: 'United States',
    region: 'Pacific',
    utcOffsetMinutes: -480,
  },
  { name: 'America/St_Johns', country: 'Canada', region: 'Newfoundland', utcOffsetMinutes: -210 },
];

test.each([
  [0, 'GMT'],
  [-360, 'GMT−6'],
  [330, 'GMT+5:30'],
  [-210, 'GMT−3:30'],
])('formats an offset of %i minutes as %s', (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});

test('takes the city from the last segment of the name', () => {
  expect(getTimeZoneCity('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});

test.each([
  ['são paulo', 'America/Sao_Paulo'],
  ['St. John’s', 'America/St_Johns'],
  [' pacific time ', 'America/Los_Angeles'],
  ['America/Los_Angeles', 'America/Los_Angeles'],
  ['gmt-8', 'America/Los_Angeles'],
  ['CANADA', 'America/St_Johns'],
])('finds %j', (search, expected) => {
  expect(searchTimeZones(ZONES, search, '').map(({ name }) => name)).toEqual([expected]);
});

test('lists the current zone first, then the others by city', () => {
  const cities = searchTimeZones(ZONES, '', 'America/St_Johns').map(({ name }) =>
    getTimeZoneCity(name),
  );

  expect(cities).toEqual(['St Johns', 'Los Angeles', 'Sao Paulo']);
});

test('lists a region’s main zone before its local exceptions', () => {
  const zones = [
    { name: 'America/North_Dakota/Beulah', region: 'Central - ND (Mercer)' },
    { name: 'America/Chicago', region: 'Central (most areas)' },
  ].map((zone) => ({ ...zone, country: 'United States', utcOffsetMinutes: -360 }));

  expect(searchTimeZones(zones, 'central', '')[0]?.name).toBe('America/Chicago');
});
