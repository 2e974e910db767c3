import { Parser } from 'htmlparser2';

/** Limits on what one page can make the server hold. Real recipe pages stay well under them. */
const MAX_NODE_COUNT = 60_000;
const MAX_TREE_DEPTH = 200;
const MAX_TEXT_LENGTH = 500_000;
const MAX_JSON_LD_LENGTH = 1_000_000;
const MAX_ATTRIBUTE_LENGTH = 500;

const KEPT_ATTRIBUTES = ['class', 'id', 'type', 'content', 'itemprop', 'itemtype'] as const;
type KeptAttribute = (typeof KEPT_ATTRIBUTES)[number];

const NON_CONTENT_TAGS = new Set(['script', 'style', 'svg', 'noscript', 'textarea', 'select', 'iframe']);

export interface PageElement extends Partial<Record<KeptAttribute, string>> {
  tagName: string;
  /** Text children keep their entities. */
  children: (PageElement | string)[];
}

interface PageParser {
  root: PageElement;
  write(html: string): void;
  end(): void;
}

function isKeptAttribute(name: string): name is KeptAttribute {
  return (KEPT_ATTRIBUTES as readonly string[]).includes(name);
}

function isJsonLdScript({ tagName, type }: PageElement): boolean {
  return tagName === 'script' && type !== undefined && type.toLowerCase().includes('ld+json');
}

/** Creates a streaming parser that builds a bounded tree of a page's content and reports JSON-LD blocks. */
export function createPageParser(onJsonLd: (json: string) => void): PageParser {
  const root: PageElement = { tagName: 'root', children: [] };
  const openElements: PageElement[] = [];
  let currentElement = root;
  let nodeCount = 0;
  let textLength = 0;
  let jsonLdLength = 0;
  let jsonLd = '';
  let isStopped = false;

  function countNode(): void {
    nodeCount += 1;
    if (nodeCount < MAX_NODE_COUNT) return;
    isStopped = true;
    parser.pause();
  }

  function appendChild(child: PageElement | string): void {
    (openElements[MAX_TREE_DEPTH] ?? currentElement).children.push(child);
  }

  const parser = new Parser(
    {
      onopentagname(tagName) {
        const element: PageElement = { tagName, children: [] };
        if (!NON_CONTENT_TAGS.has(tagName)) appendChild(element);
        openElements.push(currentElement);
        currentElement = element;
        countNode();
      },
      onattribute(name, value) {
        if (isKeptAttribute(name)) currentElement[name] = value.slice(0, MAX_ATTRIBUTE_LENGTH);
      },
      ontext(text) {
        if (isJsonLdScript(currentElement)) {
          jsonLdLength += text.length;
          if (jsonLdLength <= MAX_JSON_LD_LENGTH) jsonLd += text;
        } else if (!NON_CONTENT_TAGS.has(currentElement.tagName) && textLength < MAX_TEXT_LENGTH) {
          const keptText = text.trim() === '' ? ' ' : text.slice(0, MAX_TEXT_LENGTH - textLength);
          textLength += keptText.length;
          appendChild(keptText);
          countNode();
        }
      },
      onclosetag() {
        if (jsonLd !== '') onJsonLd(jsonLd);
        jsonLd = '';
        currentElement = openElements.pop() ?? root;
      },
    },
    { decodeEntities: false },
  );

  return {
    root,
    write(html) {
      if (!isStopped) parser.write(html);
    },
    end() {
      if (!isStopped) parser.end();
    },
  };
}
