export { citationOf } from './answer/citations';
export { answerQuestion, type Enquiry, rankPassages } from './answerQuestion';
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
