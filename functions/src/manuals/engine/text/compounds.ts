const SHORTEST_COMPOUND = 6;
const LONGEST_COMPOUND = 40;
const SHORTEST_HEAD = 3;
const SHORTEST_MODIFIER = 2;

type PartTest = (part: string) => boolean;

/** A modifier gains a linking letter, as in "Betriebs-", or drops its ending, as in "Brems-". */
function withoutLink(modifier: string, isPart: PartTest): string | undefined {
  return [modifier, modifier.replace(/[sn]$/, ''), `${modifier}e`].find(isPart);
}

/** The known words that a German compound is made of, or none: "ölstandsanzeige" is öl, stands, anzeige. */
export function compoundParts(word: string, isPart: PartTest): string[] {
  if (word.length < SHORTEST_COMPOUND || word.length > LONGEST_COMPOUND) {
    return [];
  }
  for (let cut = SHORTEST_MODIFIER; cut <= word.length - SHORTEST_HEAD; cut++) {
    const head = word.slice(cut);
    const modifiers = isPart(head)
      ? modifierParts(word.slice(0, cut), isPart)
      : [];
    if (modifiers.length > 0) {
      const headParts = compoundParts(head, isPart);
      return [...modifiers, ...(headParts.length > 0 ? headParts : [head])];
    }
  }
  return [];
}

function modifierParts(modifier: string, isPart: PartTest): string[] {
  const whole = withoutLink(modifier, isPart);
  return whole ? [whole] : compoundParts(modifier, isPart);
}
