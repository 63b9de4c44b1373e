import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pageIn } from '@models/manuals/DocumentPlace';
import type { FindMove } from '@models/manuals/DocumentViewerMessages';
import type { PdfBridge } from './PdfPageViewModel';

export interface ManualSearch {
  /** Null while the search is closed. */
  text: string | null;
  setText(text: string | null): void;
  step(move: FindMove): void;
  outcome: string;
  hasMatches: boolean;
}

export function useManualSearch({ tell, matches }: PdfBridge): ManualSearch {
  const { t } = useTranslation('documents');
  const [text, setText] = useState<string | null>(null);
  const { current = 0, total = 0, searching = true } = matches ?? {};
  return {
    text,
    setText(typed) {
      setText(typed);
      tell({ type: 'find', text: typed ?? '', move: 'first' });
    },
    step: move => tell({ type: 'find', text: text ?? '', move }),
    outcome:
      total > 0
        ? t('viewer.match', { current, total })
        : t(searching ? 'viewer.searching' : 'viewer.noMatch'),
    hasMatches: total > 0,
  };
}

export interface PageJump {
  isAsking: boolean;
  error: string | undefined;
  ask(): void;
  go(typed: string): void;
  cancel(): void;
}

export function usePageJump({ tell }: PdfBridge, pages: number): PageJump {
  const { t } = useTranslation('documents');
  const [state, setState] = useState<'closed' | 'asking' | 'refused'>('closed');
  return {
    isAsking: state !== 'closed',
    error: state === 'refused' ? t('viewer.pageRange', { pages }) : undefined,
    ask: () => setState('asking'),
    go(typed) {
      const page = pageIn(typed, pages);
      setState(page ? 'closed' : 'refused');
      if (page) {
        tell({ type: 'goTo', page });
      }
    },
    cancel: () => setState('closed'),
  };
}
