export { citationOf } from './answer/citations';
export type { Pin } from './answer/pins';
export {
  answerQuestion,
  type Enquiry,
  type RankedPassage,
  rankPassages,
} from './answerQuestion';
export type { SynonymGroup } from './question/companyWords';
export {
  keySimilarity,
  questionKey,
  SAME_QUESTION,
} from './question/similarity';
export { buildSegment } from './segment/buildSegment';
export {
  SEGMENT_VERSION,
  SegmentVersionError,
  storedPassages,
} from './segment/format';
export type { Source } from './segment/Library';
export { openSegment, type Segment } from './segment/Segment';
export { suggestQuestions } from './suggestQuestions';
