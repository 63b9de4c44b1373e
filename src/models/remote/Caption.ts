import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';

/** One transcribed segment of speech. It is deleted once the call's transcript is stored. */
export interface Caption {
  id: string;
  sessionId: string;
  speakerId: string;
  language: string;
  text: string;
  /** Into the listener's language. Null if none was needed or none could be made. */
  translation: { language: string; text: string } | null;
  at: number;
}

export const arCaptions = defineCollection<Caption>('arCaptions', {
  unindexed: ['text', 'translation'],
});

export const captionsNewestFirst = defineQuery(arCaptions, {
  where: ['sessionId'],
  orderBy: 'at',
  direction: 'desc',
  pageSize: 400,
});

export interface CaptionText {
  text: string;
  /** `untranslated` is an original that is not in the viewer's language. */
  state: 'original' | 'translated' | 'untranslated';
}

export function selectCaptionText(
  { language, text, translation }: Caption,
  viewerLanguage: string,
): CaptionText {
  if (translation?.language === viewerLanguage) {
    return { text: translation.text, state: 'translated' };
  }
  return {
    text,
    state: language === viewerLanguage ? 'original' : 'untranslated',
  };
}
