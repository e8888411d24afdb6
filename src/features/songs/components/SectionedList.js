import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { MIN_TOUCH_SIZE, SPACING, createStylesHook } from '../../../theme/theme';
import { AlphabetIndex } from './AlphabetIndex';

const MIN_INDEXED_ITEM_COUNT = 10;
const FLOATING_BAR_CLEARANCE = 96;
const CELL_PADDING = SPACING.md / 2;
// FlashList otherwise follows a visible row to its new position when search results change.
const POSITION_TRACKING = { disabled: true };

const getRowType = row => (typeof row === 'string' ? 'header' : 'item');

function flattenSections(sections, hasHeaders) {
  const rows = [];
  const rowIndexByTitle = new Map();
  sections.forEach(({ title, items }) => {
    rowIndexByTitle.set(title, rows.length);
    if (hasHeaders && title) {
      rows.push(title);
    }
    items.forEach(item => rows.push(item));
  });
  return { rows, rowIndexByTitle };
}

/**
 * A virtualized list of `sections`, `[{title?, items}]`, or a grid when `columnCount` is above 1.
 * `renderItem(item, width)` draws one item. The list returns to its top when `query` changes.
 */
export function SectionedList({
  sections,
  renderItem,
  header,
  floatingBar,
  query,
  columnCount = 1,
  isAlphabetical = false,
}) {
  const styles = useStyles();
  const listRef = useRef(null);
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  // The index's letters do not fit above the keyboard.
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const itemCount = sections.reduce((count, section) => count + section.items.length, 0);
  // A list that nearly fits the screen needs no index and no letter headers.
  const hasIndex = isAlphabetical && itemCount >= MIN_INDEXED_ITEM_COUNT;
  const hasHeaders = columnCount === 1 && (hasIndex || !isAlphabetical);
  const { rows, rowIndexByTitle } = useMemo(
    () => flattenSections(sections, hasHeaders),
    [sections, hasHeaders],
  );
  const padding = {
    paddingLeft: SPACING.lg - CELL_PADDING,
    paddingRight: (hasIndex ? MIN_TOUCH_SIZE : SPACING.lg) - CELL_PADDING,
    paddingBottom: insets.bottom + (floatingBar ? FLOATING_BAR_CLEARANCE : SPACING.lg),
  };
  const itemWidth =
    (frame.width - padding.paddingLeft - padding.paddingRight) / columnCount - 2 * CELL_PADDING;

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [query]);

  const renderRow = useCallback(
    ({ item: row }) => (
      <View style={styles.cell}>
        {getRowType(row) === 'header' ? (
          <AppText role="heading" variant="label" color="accentText" style={styles.sectionTitle}>
            {row}
          </AppText>
        ) : (
          renderItem(row, itemWidth)
        )}
      </View>
    ),
    [renderItem, itemWidth, styles],
  );

  function scrollToSection(title) {
    listRef.current.scrollToIndex({ index: rowIndexByTitle.get(title), animated: false });
  }

  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        data={rows}
        numColumns={columnCount}
        renderItem={renderRow}
        getItemType={getRowType}
        ListHeaderComponent={header}
        contentContainerStyle={padding}
        maintainVisibleContentPosition={POSITION_TRACKING}
        showsVerticalScrollIndicator={!hasIndex}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
      {hasIndex && !isKeyboardVisible && (
        <AlphabetIndex
          letters={sections.map(section => section.title)}
          onSelect={scrollToSection}
          style={{ bottom: insets.bottom + SPACING.xs }}
        />
      )}
      {floatingBar && (
        <View
          style={[
            styles.floatingBar,
            { right: padding.paddingRight, paddingBottom: insets.bottom + SPACING.sm },
          ]}
        >
          {floatingBar}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  list: { flex: 1 },
  floatingBar: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: 0,
    paddingTop: SPACING.xs,
    backgroundColor: colors.background,
  },
  cell: { paddingHorizontal: CELL_PADDING },
  sectionTitle: { paddingTop: SPACING.sm, paddingBottom: 2 },
}));
