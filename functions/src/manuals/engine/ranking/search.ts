import { needsOf } from '@server/manuals/engine/question/needsOf';
import type { Question } from '@server/manuals/engine/question/Question';
import type { Library } from '@server/manuals/engine/segment/Library';
import { codeKey, codeMentions } from '@server/manuals/engine/text/codes';
import { codeTerm } from '@server/manuals/engine/text/terms';
import { type Features, passageFeatures } from './passageFeatures';
import { type Candidate, retrieve, type WeighedMatch } from './retrieve';
import { type Scene, sceneOf } from './Scene';

export interface MeasuredCandidate extends Candidate {
  scene: Scene;
  features: Features;
  /** It names the asker's model, as one row among those for other models does. */
  namesModel: boolean;
}

/** Everything that the manuals say about one question, before it is weighed. */
export interface Search {
  question: Question;
  modelName: string;
  library: Library;
  matches: WeighedMatch[];

  candidates: MeasuredCandidate[];
}

/** "Mill X200" and "Mill X 200" are both known by "X200". */
function modelTerms(modelName: string): string[] {
  return codeMentions(modelName).map(({ label, text }) =>
    codeTerm(codeKey(/^\d/.test(text) ? label + text : text)),
  );
}

export function search(
  question: Question,
  library: Library,
  modelName: string,
): Search {
  const retrieval = retrieve(needsOf(question, library, modelName), library);
  const { matches, candidates } = retrieval;
  const ownTerms = modelTerms(modelName);
  return {
    question,
    modelName,
    library,
    matches,
    candidates: candidates.map(candidate => {
      const scene = sceneOf(candidate, matches);
      return {
        ...candidate,
        scene,
        features: passageFeatures(candidate, scene, question, retrieval),
        namesModel: ownTerms.some(term => scene.passage.terms.includes(term)),
      };
    }),
  };
}

export const asksForCode = ({ matches }: Search): boolean =>
  matches.some(({ need }) => need.required && need.sort === 'code');
