import type { Passage } from '@models/manuals/Passage';
import { familyOfWord, labelWords } from '@server/manuals/engine/text/codes';

const LEADING_CODE = /^([a-z]{1,2})-?\d/i;
const MIN_VOTE_MARGIN = 3;

/** 1 for a passage in a section on parameters, -1 for one in a section on faults, else 0. */
function getVote({ headings, cells }: Passage): number {
  const labels = [...headings, cells[0]?.header ?? ''].filter(
    label => !LEADING_CODE.test(label),
  );
  const families = labelWords(labels.join(' ')).map(familyOfWord);
  return families.includes('fault')
    ? -1
    : Number(families.includes('parameter'));
}

/** The prefixes under which this manual lists parameters. In one manual A081 is an alarm, in another a parameter. */
export function findParameterPrefixes(passages: Passage[]): Set<string> {
  const votes = new Map<string, number>();
  for (const passage of passages) {
    const { headings, cells, text } = passage;
    const match =
      LEADING_CODE.exec(headings.at(-1) ?? '') ??
      LEADING_CODE.exec(cells[0]?.text ?? text);
    const prefix = match?.[1]?.toLowerCase();
    if (prefix) {
      votes.set(prefix, (votes.get(prefix) ?? 0) + getVote(passage));
    }
  }
  return new Set(
    [...votes].flatMap(([prefix, margin]) =>
      margin >= MIN_VOTE_MARGIN ? prefix : [],
    ),
  );
}
