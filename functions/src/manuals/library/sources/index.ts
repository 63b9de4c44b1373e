export { publishSource, withdrawSource } from './publishing';
export {
  loadReadableSource,
  sourceReads,
  type SourceScope,
  sourcesFor,
  type VisibleSource,
} from './visibleSources';
