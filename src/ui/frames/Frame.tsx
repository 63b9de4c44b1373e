import type { ReactElement, ReactNode, Ref } from 'react';
import {
  StyleSheet,
  View,
  type ScrollView,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, useIsWide } from '../layout';
import { Gradient } from '../primitives/Gradient';
import { corners, palette, space, type Blend } from '../tokens';
import { FrameContext } from './FrameContext';
import { Page } from './Page';
import { PinnedArea } from './PinnedArea';
import { ScrollBody } from './ScrollBody';
import { TopBar, type TopBarProps } from './TopBar';

export interface FrameProps extends TopBarProps {
  /** The header's lower part, such as a `SummaryCard`. It scrolls away. */
  summary?: ReactNode;
  /** Stays in view under the title. */
  banner?: ReactNode;
  /** Stays in view above the keyboard and the home bar. */
  footer?: ReactNode;
  /** A column at the right. Pass it only while `useIsDesktop()` is true. */
  sidePanel?: ReactNode;
  /**
   * `scroll` stacks the children in a scrolling column, `list` leaves the
   * scrolling to a `PagedList` child, and `fixed` hands over the bare space.
   */
  body?: 'scroll' | 'list' | 'fixed';
  /** Aligns the title with a body that is wider than the page's column. */
  fullWidth?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

interface Look {
  blend: Blend;
  flat?: boolean;
}

/** A wide header meets the sidebar or another pane, where a rounded corner would leave a gap. */
function useCornerStyle(): ViewStyle | null {
  return useIsWide() ? null : styles.rounded;
}

function Frame({
  blend,
  flat,
  summary,
  banner,
  footer,
  sidePanel,
  body = 'scroll',
  fullWidth,
  scrollRef,
  children,
  ...bar
}: FrameProps & Look): ReactElement {
  const insets = useSafeAreaInsets();
  const cornerStyle = useCornerStyle();
  const apron = !!summary && <Apron blend={blend}>{summary}</Apron>;
  const edges = {
    top: body !== 'fixed' && apron,
    bottomInset: footer ? 0 : insets.bottom,
  };
  return (
    <Page sidePanel={sidePanel}>
      <Gradient
        blend={blend}
        towards="right"
        style={[{ paddingTop: insets.top }, !flat && !apron && cornerStyle]}
      >
        <PinnedArea
          style={[layout.column, styles.band, fullWidth && styles.fullWidth]}
        >
          <TopBar {...bar} dark={blend === 'listHeader'} />
          {banner}
        </PinnedArea>
      </Gradient>
      {body === 'fixed' && apron}
      <View style={layout.fill}>
        <FrameContext value={edges}>
          {body === 'scroll' ? (
            <ScrollBody ref={scrollRef}>{children}</ScrollBody>
          ) : (
            children
          )}
        </FrameContext>
      </View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <PinnedArea style={[layout.column, styles.band]}>{footer}</PinnedArea>
        </View>
      )}
    </Page>
  );
}

/** Continues the bar's gradient. Both run sideways, so no seam shows as it scrolls. */
function Apron({
  blend,
  children,
}: {
  blend: Blend;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      <Gradient
        blend={blend}
        towards="right"
        style={[styles.apronGround, useCornerStyle()]}
      />
      <View style={[layout.column, layout.stack, styles.apron]}>
        {children}
      </View>
    </View>
  );
}

/** For main lists: a dark header, led by the brand mark when there is no way back. */
export function ListFrame(props: FrameProps): ReactElement {
  return <Frame {...props} blend="listHeader" />;
}

export function DetailFrame(props: FrameProps): ReactElement {
  return <Frame {...props} blend="detailHeader" />;
}

/** For sub-lists and settings: a flat blue bar. */
export function BarFrame(props: Omit<FrameProps, 'summary'>): ReactElement {
  return <Frame {...props} blend="action" flat />;
}

const styles = StyleSheet.create({
  band: { gap: space.sm, paddingVertical: space.md },
  fullWidth: { maxWidth: '100%' },
  rounded: {
    borderBottomLeftRadius: corners.header,
    borderBottomRightRadius: corners.header,
  },
  // Reaches far up, so that pulling the page down on iOS opens no gap.
  apronGround: {
    position: 'absolute',
    top: -600,
    bottom: 0,
    left: 0,
    right: 0,
  },
  apron: { paddingTop: space.xxs, paddingBottom: space.gutter },
  footer: {
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
});
