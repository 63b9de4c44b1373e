import { createContext, type ReactNode } from 'react';

interface ScrollEdges {
  /** The lower part of the header, which scrolls away with the content. */
  top: ReactNode;
  /** Room for the home bar, when no footer covers it. */
  bottomInset: number;
}

/** What a frame hands to whichever child does the scrolling. */
export const FrameContext = createContext<ScrollEdges>({
  top: null,
  bottomInset: 0,
});
