import {
  Fragment,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { clamp, sumBy } from 'es-toolkit';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MenuItem } from '../cards/MenuCard';
import { useFontScale } from '../fontScale';
import { layout } from '../layout';
import { BrandMark } from '../primitives/BrandMark';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { corners, palette, sizes, space } from '../tokens';
import { StatusBarBackground } from './StatusBarBackground';

interface SidebarItem extends MenuItem {
  isCurrent: boolean;
}

interface Props {
  /** Names the navigation for screen readers. */
  label: string;
  groups: readonly { title?: string; items: readonly SidebarItem[] }[];
  /** Icon buttons that stay in view above the links. */
  actions: ReactNode;
}

export function Sidebar({ label, groups, actions }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const width = sizes.sidebar * useFontScale();
  return (
    <View
      role="navigation"
      aria-label={label}
      style={[styles.sidebar, { width, paddingBottom: bottom }]}
    >
      <StatusBarBackground />
      <View style={[layout.row, styles.header]}>
        <View style={layout.fill}>
          <BrandMark size={36} />
        </View>
        {actions}
      </View>
      {/* In a browser, onLayout does not fire for a link that only moves. */}
      <SidebarLinks
        key={sumBy(groups, ({ items }) => items.length)}
        groups={groups}
      />
    </View>
  );
}

/** Scrolls only as far as it takes to show the current link. */
function SidebarLinks({ groups }: Pick<Props, 'groups'>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [layoutByLabel, setLayoutByLabel] = useState<
    Record<string, LayoutRectangle>
  >({});
  const currentItem = groups
    .flatMap(({ items }) => items)
    .find(item => item.isCurrent);
  const currentLayout = currentItem && layoutByLabel[currentItem.label];

  useEffect(() => {
    if (currentLayout && viewportHeight > 0) {
      const top = currentLayout.y - space.sm;
      const bottom = currentLayout.y + currentLayout.height + space.sm;
      const y = clamp(scrollOffset.current, bottom - viewportHeight, top);
      scrollRef.current?.scrollTo({ y, animated: false });
    }
  }, [currentLayout, viewportHeight]);

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.links}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) =>
        setViewportHeight(nativeEvent.layout.height)
      }
    >
      {groups
        .filter(group => group.items.length > 0)
        .map((group, index) => (
          <Fragment key={index}>
            {!!group.title && (
              <Text variant="overline" style={styles.groupTitle}>
                {group.title}
              </Text>
            )}
            {group.items.map(item => (
              <SidebarLink
                key={item.label}
                {...item}
                onLayout={({ nativeEvent }) =>
                  setLayoutByLabel(previous => ({
                    ...previous,
                    [item.label]: nativeEvent.layout,
                  }))
                }
              />
            ))}
          </Fragment>
        ))}
    </ScrollView>
  );
}

function SidebarLink({
  label,
  icon,
  isCurrent,
  onPress,
  onLayout,
}: SidebarItem & Pick<ViewProps, 'onLayout'>): ReactElement {
  const color = isCurrent ? palette.actionDark : palette.body;
  return (
    <Touchable
      role="link"
      aria-current={isCurrent || undefined}
      onPress={onPress}
      onLayout={onLayout}
      style={[layout.row, styles.link, isCurrent && styles.currentLink]}
    >
      <Icon name={icon} color={isCurrent ? color : palette.muted} />
      <Text variant="label" color={color} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  header: {
    gap: 0,
    padding: space.md,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  links: { padding: space.sm },
  groupTitle: {
    paddingHorizontal: space.md,
    paddingTop: space.md,
    paddingBottom: space.xxs,
  },
  link: {
    gap: space.md,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    borderRadius: corners.well,
    backgroundColor: palette.card,
  },
  currentLink: { backgroundColor: palette.actionTint },
});
