import { parseConfig } from './config';

const OLLAMA_URL = 'http://127.0.0.1:11434';

test('the defaults listen on loopback with every option off', () => {
  expect(parseConfig({})).toEqual({
    host: '127.0.0.1',
    port: 8787,
    corsOrigins: [],
    rateLimitPerMinute: 60,
    trustedProxies: [],
    ollama: null,
    usda: null,
  });
});

test('a blank variable counts as unset', () => {
  expect(parseConfig({ PORT: '', HOST: ' ', USDA_API_KEY: '' })).toEqual(parseConfig({}));
});

test('an origin loses its trailing slash', () => {
  expect(parseConfig({ CORS_ORIGIN: 'http://localhost:8081/' }).corsOrigins).toEqual([
    'http://localhost:8081',
  ]);
});

test('a list may have spaces around its items', () => {
  expect(parseConfig({ TRUSTED_PROXIES: '127.0.0.0/8, ::1' }).trustedProxies).toEqual(['127.0.0.0/8', '::1']);
});

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['CORS_ORIGIN', '*'],
  ['OLLAMA_URL', 'localhost:11434'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(name);
});

test.each(['gemma4', 'gemma3:4b', 'qwen2.5vl:7b-q4_K_M'])('the library model %s is accepted', (model) => {
  expect(parseConfig({ OLLAMA_URL, OLLAMA_MODEL: model }).ollama).toEqual({ url: OLLAMA_URL, model });
});

test.each(['gemma4:cloud', 'qwen3-vl:235b-cloud', 'gemma4:CLOUD'])(
  'the cloud model %s is rejected',
  (model) => {
    expect(() => parseConfig({ OLLAMA_URL, OLLAMA_MODEL: model })).toThrow('must not be a cloud model');
  },
);

test('a model from another registry is rejected', () => {
  expect(() => parseConfig({ OLLAMA_URL, OLLAMA_MODEL: 'registry.test/user/model' })).toThrow('own library');
});

test("Ollama's hosted service is rejected", () => {
  expect(() => parseConfig({ OLLAMA_URL: 'https://ollama.com', OLLAMA_MODEL: 'gemma4' })).toThrow(
    'self-hosted',
  );
});

test('OLLAMA_URL without OLLAMA_MODEL is rejected', () => {
  expect(() => parseConfig({ OLLAMA_URL })).toThrow('must be set together');
});
