export interface TextBlock {
  kind: 'paragraph' | 'step' | 'bullet' | 'warning';
  /** A step's number as typed, a bullet character, or a warning's signal word. */
  marker: string;
  text: string;
}

export interface TextSection {
  /** Null for the text before the first heading. */
  heading: string | null;
  blocks: TextBlock[];
}

const HEADING_PREFIX = /^#{1,6}\s+/;

const BLOCK_PREFIXES: [TextBlock['kind'], RegExp][] = [
  ['step', /^(\d{1,2})[.)]\s+/],
  ['bullet', /^([-*•])\s+/],
  [
    'warning',
    /^(danger|warning|caution|attention|importante?|gefahr|warnung|vorsicht|achtung|wichtig|peligro|advertencia|precaución|atención|avertissement|pericolo|avvertenza|attenzione)\s*(?:[:!]+\s*|$)/i,
  ],
];

const PREVIEW_LENGTH = 160;

function parseLine(line: string): TextBlock {
  for (const [kind, pattern] of BLOCK_PREFIXES) {
    const [prefix, marker] = pattern.exec(line) ?? [];
    if (prefix && marker) {
      return { kind, marker, text: line.slice(prefix.length) };
    }
  }
  return { kind: 'paragraph', marker: '', text: line };
}

/**
 * A line's prefix sets its block kind. A line without a prefix continues the current block, and a
 * blank line ends it. There is no inline markup.
 */
export function parseSections(body: string): TextSection[] {
  const sections: TextSection[] = [{ heading: null, blocks: [] }];
  let current: TextBlock | null = null;
  for (const line of body.split('\n').map(rawLine => rawLine.trim())) {
    const block = parseLine(line);
    if (HEADING_PREFIX.test(line)) {
      sections.push({ heading: line.replace(HEADING_PREFIX, ''), blocks: [] });
      current = null;
    } else if (line === '') {
      // A warning that has only its signal word so far takes the next paragraph as its text.
      if (current?.text) {
        current = null;
      }
    } else if (current && block.kind === 'paragraph') {
      current.text = current.text ? `${current.text}\n${line}` : line;
    } else {
      sections.at(-1)?.blocks.push(block);
      current = block;
    }
  }
  return sections.filter(({ heading, blocks }) => heading || blocks.length > 0);
}

/** Returns -1 unless exactly one section has `heading`, so that a citation never marks the wrong one. */
export function findSectionIndex(
  sections: TextSection[],
  heading: string | undefined,
): number {
  const [match, duplicate] = sections.filter(
    section => section.heading === heading,
  );
  return match && !duplicate ? sections.indexOf(match) : -1;
}

export function formatBlock({ kind, marker, text }: TextBlock): string {
  const prefixes = {
    paragraph: '',
    step: `${marker}. `,
    bullet: '• ',
    warning: `${marker}: `,
  };
  return prefixes[kind] + text;
}

/** The start of `body` on one line. Warnings are omitted because many articles share one. */
export function buildPreview(body: string): string {
  const text = parseSections(body)
    .flatMap(({ blocks }) => blocks)
    .filter(({ kind }) => kind !== 'warning')
    .map(block => block.text)
    .join(' ')
    .replace(/\s+/g, ' ');
  const prefix = [...text].slice(0, PREVIEW_LENGTH).join('');
  // Truncates at a space, so that "450" is never shown as "45".
  return prefix === text ? text : `${prefix.replace(/ \S*$/, '')}…`;
}
