import { type EventBus, FindState } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { Matches } from '@models/manuals/DocumentViewerMessages';
import { onCommand, report } from './host';

interface FindProgress {
  state?: number;
  matchesCount: Omit<Matches, 'searching'>;
}

function reportMatches({ state, matchesCount }: FindProgress): void {
  report({
    type: 'found',
    matches: { ...matchesCount, searching: state === FindState.PENDING },
  });
}

export function enableSearch(eventBus: EventBus): void {
  eventBus.on('updatefindmatchescount', reportMatches);
  eventBus.on('updatefindcontrolstate', reportMatches);
  onCommand('find', ({ text, move }) =>
    eventBus.dispatch('find', {
      type: move === 'first' ? '' : 'again',
      query: text,
      findPrevious: move === 'previous',
      highlightAll: true,
    }),
  );
}
