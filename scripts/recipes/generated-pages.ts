const INGREDIENTS = [
  '200 g rice',
  '2 tbsp olive oil',
  '1 large onion',
  '2 cloves garlic',
  '400 ml stock',
  'Salt',
];
const COMMENT =
  '<li class="comment"><a href="/reader">A reader</a><p>I made this twice &amp; liked it.</p></li>';
const SCRIPT = `<script>${'window.layer.push({ event: "view" });'.repeat(8000)}</script>`;
const HOSTILE_PAGE_LENGTH = 9_000_000;

/** Generates a recipe page of about 340 kB and 1,350 elements, the medians of real ones. */
export function generateRecipePage({ hasJsonLd }: { hasJsonLd: boolean }): string {
  const recipe = { '@context': 'https://schema.org', '@type': 'Recipe', name: 'Risotto', recipeYield: '4' };
  const jsonLd = JSON.stringify({ ...recipe, recipeIngredient: INGREDIENTS });
  return `<!doctype html><html><head>${SCRIPT}
    ${hasJsonLd ? `<script type="application/ld+json">${jsonLd}</script>` : ''}</head>
    <body><h1>Risotto</h1><p>Serves 4</p><h2>Ingredients</h2><ul><li>${INGREDIENTS.join('<li>')}</ul>
    <h2>Method</h2><p>Simmer and stir.</p><ol>${COMMENT.repeat(450)}</ol></body></html>`;
}

function fillPage(text: string): string {
  return text.repeat(HOSTILE_PAGE_LENGTH / text.length);
}

/** Generates pages just under the size limit that each stress one stage of the extractor. */
export function generateHostilePages(): string[] {
  const jsonLd = `{"@type":"Recipe","recipeIngredient":[${'[],'.repeat(80_000)}[]]}`;
  return [
    fillPage('<div>'),
    fillPage('<li>1 g x'),
    fillPage('</b>'),
    fillPage('&amp;'),
    `<a ${fillPage('x=1 ')}>`,
    `<!--${fillPage('-')}`,
    fillPage('<i itemprop="recipeIngredient">1 egg</i>'),
    fillPage(`<script type="application/ld+json">${jsonLd}</script>`),
  ];
}
