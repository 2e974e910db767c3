import { brotliCompressSync, gzipSync } from 'node:zlib';
import { startBackend, startLoopbackServer } from '../../test/support/server/loopback';

const INGREDIENTS = ['2 jalapeños', '½ cup crème fraîche'];
const RECIPE = { '@type': 'Recipe', name: 'Dip', recipeIngredient: INGREDIENTS, recipeYield: 'Serves 4' };
const PAGE = `<script type="application/ld+json">${JSON.stringify(RECIPE)}</script>`;
const OVERSIZED_PAGE = PAGE + ' '.repeat(10 * 1024 * 1024);

/** Resolves "ipv6.test" to ::1 and every other name to 127.0.0.1. */
function lookupLoopback(hostname, options, callback) {
  const [address, family] = hostname === 'ipv6.test' ? ['::1', 6] : ['127.0.0.1', 4];
  setImmediate(() => (options.all ? callback(null, [{ address, family }]) : callback(null, address, family)));
}

async function startImporter({ allowIPAddressList = ['127.0.0.1'], timeoutsMs } = {}) {
  const pageAgentOptions = { lookup: lookupLoopback, allowIPAddressList };
  return (await startBackend({}, { pageAgentOptions, timeoutsMs })).recipeImporter;
}

async function importFromSite(handleRequest, importerOptions) {
  const site = await startLoopbackServer(handleRequest);
  const importer = await startImporter(importerOptions);
  return importer.importRecipe(`http://recipes.test:${site.port}/`);
}

function servePage(body, headers = {}) {
  return (_, response) => response.writeHead(200, { 'Content-Type': 'text/html', ...headers }).end(body);
}

function serveRedirect(location) {
  return (_, response) => response.writeHead(302, { Location: location }).end();
}

function serveRedirects(redirectCount) {
  return (request, response) => {
    const index = Number(request.url.slice(1));
    (index < redirectCount ? serveRedirect(`/${index + 1}`) : servePage(PAGE))(request, response);
  };
}

test('a page becomes a recipe', async () => {
  expect(await importFromSite(servePage(PAGE))).toEqual({
    name: 'Dip',
    ingredients: INGREDIENTS,
    servings: 4,
    yieldText: 'Serves 4',
  });
});

test.each([
  ['gzip', servePage(gzipSync(PAGE), { 'Content-Encoding': 'gzip' })],
  ['Brotli', servePage(brotliCompressSync(PAGE), { 'Content-Encoding': 'br' })],
  [
    'a charset header',
    servePage(Buffer.from(PAGE, 'latin1'), { 'Content-Type': 'text/html; charset=latin1' }),
  ],
  ['a charset element', servePage(Buffer.from(`<meta charset="windows-1252">${PAGE}`, 'latin1'))],
  ['a UTF-16 byte order mark', servePage(Buffer.from(`\ufeff${PAGE}`, 'utf16le'))],
  ['five redirects', serveRedirects(5)],
])('a page with %s is read', async (_, handleRequest) => {
  expect((await importFromSite(handleRequest)).ingredients).toEqual(INGREDIENTS);
});

test.each([
  ['no recipe', servePage('<p>Hello</p>'), 'recipe_not_found'],
  ['status 404', (_, response) => response.writeHead(404).end(PAGE), 'page_unavailable'],
  ['a closed connection', (request) => request.socket.destroy(), 'page_unavailable'],
  ['corrupt gzip data', servePage(PAGE, { 'Content-Encoding': 'gzip' }), 'page_unavailable'],
  ['a redirect to another scheme', serveRedirect('ftp://recipes.test/'), 'page_unavailable'],
  ['six redirects', serveRedirects(6), 'too_many_redirects'],
  ['over 10 MB', servePage(OVERSIZED_PAGE), 'page_too_large'],
  [
    'over 10 MB after decompression',
    servePage(gzipSync(OVERSIZED_PAGE), { 'Content-Encoding': 'gzip' }),
    'page_too_large',
  ],
])('a page with %s is rejected', async (_, handleRequest, code) => {
  await expect(importFromSite(handleRequest)).rejects.toMatchObject({ kind: 'rejected', code });
});

test('a page that keeps sending single bytes times out', async () => {
  function serveSlowly(_, response) {
    const timer = setInterval(() => response.write(' '), 10);
    response.on('close', () => clearInterval(timer));
  }
  await expect(importFromSite(serveSlowly, { timeoutsMs: { page: 200 } })).rejects.toMatchObject({
    code: 'page_timeout',
  });
});

test('a page of 3 MB is read', async () => {
  expect((await importFromSite(servePage(' '.repeat(3_000_000) + PAGE))).ingredients).toEqual(INGREDIENTS);
});

test('large pages that never end do not block an ordinary page', async () => {
  const site = await startLoopbackServer(servePage(PAGE));
  const sentPages = [];
  const hostileSite = await startLoopbackServer((_, response) => {
    sentPages.push(new Promise((resolve) => response.write(' '.repeat(3_000_000), resolve)));
  });
  const importer = await startImporter({ timeoutsMs: { page: 1e6 } });
  for (let index = 0; index < 3; index += 1) {
    importer.importRecipe(hostileSite.url).catch(() => {});
    await hostileSite.waitForRequest();
  }
  await Promise.all(sentPages.slice(0, 2));
  expect((await importer.importRecipe(site.url)).ingredients).toEqual(INGREDIENTS);
});

test('cancelling an import closes the connection to the site', async () => {
  const site = await startLoopbackServer(() => {});
  const importer = await startImporter({ timeoutsMs: { page: 1e6 } });
  const controller = new AbortController();
  importer.importRecipe(site.url, controller.signal).catch(() => {});
  await site.waitForRequest();
  controller.abort();
  await expect(site.requests[0].closed).resolves.toBeDefined();
});

test('a link with another scheme is rejected', async () => {
  const importer = await startImporter();
  await expect(importer.importRecipe('ftp://recipes.test/')).rejects.toMatchObject({ code: 'invalid_url' });
});

describe('the address filter', () => {
  test.each([
    'http://127.0.0.1',
    'https://127.0.0.1',
    'http://2130706433',
    'http://[::ffff:127.0.0.1]',
    'http://recipes.test',
    'https://recipes.test',
  ])('refuses %s without sending a request', async (origin) => {
    const site = await startLoopbackServer(servePage(PAGE));
    const importer = await startImporter({ allowIPAddressList: [] });
    await expect(importer.importRecipe(`${origin}:${site.port}/`)).rejects.toMatchObject({
      code: 'address_not_allowed',
    });
    expect(site.requests).toHaveLength(0);
  });

  test('is on in the default configuration', async () => {
    const site = await startLoopbackServer(servePage(PAGE));
    const { recipeImporter } = await startBackend();
    await expect(recipeImporter.importRecipe(site.url)).rejects.toMatchObject({
      code: 'address_not_allowed',
    });
  });

  test.each(['[::1]', 'ipv6.test'])('refuses a redirect from an allowed address to %s', async (host) => {
    const privateSite = await startLoopbackServer(servePage(PAGE), '::1');
    await expect(importFromSite(serveRedirect(`http://${host}:${privateSite.port}/`))).rejects.toMatchObject({
      code: 'address_not_allowed',
    });
    expect(privateSite.requests).toHaveLength(0);
  });
});
