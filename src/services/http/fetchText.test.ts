import { fetchText, ResponseTooLargeError } from './fetchText';

const URL = 'https://operator.example/data';
const LIMITS = { timeoutMs: 1000, maxBytes: 12 };

function mockResponse(body, options) {
  jest.spyOn(global, 'fetch').mockResolvedValue(new Response(body, options));
}

afterEach(() => jest.restoreAllMocks());

it.each(['twelve bytes', 'ééééé..', 'రైలు', '🚇🚇🚇'])(
  'accepts the 12 bytes of "%s"',
  async body => {
    mockResponse(body);

    await expect(fetchText(URL, LIMITS)).resolves.toBe(body);
  },
);

it('counts the limit in bytes, not in characters', async () => {
  mockResponse('రైలు.');

  await expect(fetchText(URL, LIMITS)).rejects.toThrow('The body has 13 bytes; maxBytes is 12');
});

it('rejects an oversized Content-Length without waiting for the body', async () => {
  mockResponse(new ReadableStream(), { headers: { 'Content-Length': '13' } });

  await expect(fetchText(URL, LIMITS)).rejects.toThrow(ResponseTooLargeError);
});

it('names the URL and the status of an error response', async () => {
  mockResponse('', { status: 403 });

  await expect(fetchText(URL, LIMITS)).rejects.toThrow(
    'GET https://operator.example/data returned status 403',
  );
});
