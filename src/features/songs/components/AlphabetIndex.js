import { useRef, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { buildSliderProps } from '../../../components/sliderProps';
import { useServices } from '../../../store/ServicesContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, createStylesHook } from '../../../theme/theme';
import { SECTION_LETTERS } from '../songSorting';

const LETTER_HEIGHT = 18;
const FULL_HEIGHT = LETTER_HEIGHT * SECTION_LETTERS.length;
const INDICATOR_SIZE = 64;

/** The A–Z control. `letters` are the sections that exist; any other letter selects the next one. */
export function AlphabetIndex({ letters, onSelect, style }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const [selectedLetter, setSelectedLetter] = useState(letters[0]);
  const [isTouching, setIsTouching] = useState(false);
  const [height, setHeight] = useState(FULL_HEIGHT);
  const topPageYRef = useRef(0);
  const letterHeight = height / SECTION_LETTERS.length;

  function selectLetter(letter) {
    setSelectedLetter(letter);
    haptics.triggerSelection();
    onSelect(letter);
  }

  function findLetterAt(pageY) {
    const touchedIndex = Math.floor((pageY - topPageYRef.current) / letterHeight);
    return (
      letters.find(letter => SECTION_LETTERS.indexOf(letter) >= touchedIndex) ?? letters.at(-1)
    );
  }

  function handleTouchStart({ nativeEvent: { pageY, locationY } }) {
    // On Android, locationY changes origin once the touch leaves the view, so moves use pageY.
    topPageYRef.current = pageY - locationY;
    setIsTouching(true);
    selectLetter(findLetterAt(pageY));
  }

  function handleTouchMove({ nativeEvent: { pageY } }) {
    const letter = findLetterAt(pageY);
    if (letter !== selectedLetter) {
      selectLetter(letter);
    }
  }

  function handleStep(step) {
    const letter = letters[letters.indexOf(selectedLetter) + step];
    if (letter) {
      selectLetter(letter);
    }
  }

  const sliderProps = buildSliderProps({
    label: 'Jump to letter',
    valueText: selectedLetter,
    onStep: handleStep,
  });
  const selectedCenterY = (SECTION_LETTERS.indexOf(selectedLetter) + 0.5) * letterHeight;
  return (
    <View style={[styles.column, style]}>
      <View
        {...sliderProps}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouchMove}
        onResponderRelease={() => setIsTouching(false)}
        onResponderTerminate={() => setIsTouching(false)}
        style={styles.control}
      >
        {SECTION_LETTERS.map(letter => (
          <View key={letter} style={styles.letter}>
            <AppText variant="tag" color="accentText" maxFontSizeMultiplier={1}>
              {letter}
            </AppText>
          </View>
        ))}
        {isTouching && (
          <View style={[styles.indicator, { top: selectedCenterY - INDICATOR_SIZE / 2 }]}>
            <AppText variant="display" color="onAccent" maxFontSizeMultiplier={1}>
              {selectedLetter}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  column: { position: 'absolute', top: 0, right: 0, justifyContent: 'center' },
  control: {
    width: MIN_TOUCH_SIZE,
    height: FULL_HEIGHT,
    flexShrink: 1,
    paddingLeft: SPACING.xs,
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  letter: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    right: 2 * MIN_TOUCH_SIZE + SPACING.sm,
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
