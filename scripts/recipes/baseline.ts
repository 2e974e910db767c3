type BaselineExtractor = (page: { html: string; url: string }) => Promise<string[]>;

/** Loads `recipe-scrapers`. Its extractor reads only the fields that ours does, and returns the ingredients. */
export async function loadBaselineExtractor(): Promise<BaselineExtractor> {
  // The package has no CommonJS entry.
  const { getScraper, LogLevel } = await import('recipe-scrapers');
  return async ({ html, url }) => {
    const Scraper = getScraper(url, { wildMode: true });
    const scraper = new Scraper(html, url, { logLevel: LogLevel.ERROR });
    const [groups] = await Promise.allSettled([scraper.extract('ingredients'), scraper.extract('yields')]);
    return groups.status === 'fulfilled'
      ? groups.value.flatMap(({ items }) => items.map(({ value }) => value))
      : [];
  };
}
