import { createHttpTransport } from './transport';

afterEach(() => jest.restoreAllMocks());

test('joins the path to an address that ends in a slash', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true });

  await createHttpTransport('https://api.example.com/').fetch('/health', { method: 'GET' });

  expect(fetchSpy.mock.calls).toEqual([['https://api.example.com/health', { method: 'GET' }]]);
});

test.each([
  ['https://api.example.com', 'wss://api.example.com/events'],
  ['http://192.168.1.20:8000', 'ws://192.168.1.20:8000/events'],
])('opens the socket of %s at %s', (apiUrl, expectedUrl) => {
  globalThis.WebSocket = jest.fn();

  createHttpTransport(apiUrl).openSocket('/events', {});

  expect(WebSocket).toHaveBeenCalledWith(expectedUrl);
});
