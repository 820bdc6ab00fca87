import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Image, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getPhotoUri, type Photo } from '../../../services/Photo';
import type { NumberRegion } from '../../../services/RecognitionService';
import { DARK_COLORS } from '../../../ui/theme/colors';
import { GUTTER, LEFT_TO_RIGHT, MAX_CONTENT_WIDTH, RADII } from '../../../ui/theme/metrics';
import { useTheme } from '../../../ui/theme/ThemeContext';

const MAX_WINDOW_HEIGHT_RATIO = 0.42;

/** Keeps a box's border clear of the digits. */
const BOX_PADDING = 4;

interface ScannedPhotoProps {
  photo: Photo;
  regions?: NumberRegion[];
  likelyTotal?: string;
  onSelect: (number: string) => void;
}

/** The photo at full width, with a box around each number. Screen readers use the chips instead. */
export function ScannedPhoto({
  photo,
  regions = [],
  likelyTotal,
  onSelect,
}: ScannedPhotoProps): ReactElement {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const scale = (Math.min(window.width, MAX_CONTENT_WIDTH) - 2 * GUTTER) / photo.width;
  const size = { width: photo.width * scale, height: photo.height * scale };
  const frameHeight = Math.min(size.height, window.height * MAX_WINDOW_HEIGHT_RATIO);

  const totalRegion = regions.find(({ number }) => number === likelyTotal);
  // Scrolling through a fraction of the range keeps the point at that fraction of the photo in view.
  const focusFraction = totalRegion ? totalRegion.y + totalRegion.height / 2 : 0.5;
  const scrollOffset = focusFraction * (size.height - frameHeight);
  const scrollToTotal = useCallback(() => {
    scrollView.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [scrollOffset]);
  useEffect(scrollToTotal, [scrollToTotal]);

  return (
    <ScrollView
      ref={scrollView}
      nestedScrollEnabled
      bounces={false}
      onContentSizeChange={scrollToTotal}
      style={[styles.frame, { height: frameHeight }]}
    >
      <View aria-hidden style={LEFT_TO_RIGHT}>
        <Image source={{ uri: getPhotoUri(photo) }} accessibilityIgnoresInvertColors style={size} />
        {regions.map(({ number, x, y, width, height }, index) => (
          <Pressable
            key={index}
            tabIndex={-1}
            onPress={() => onSelect(number)}
            style={[
              styles.box,
              {
                left: x * size.width - BOX_PADDING,
                top: y * size.height - BOX_PADDING,
                width: width * size.width + 2 * BOX_PADDING,
                height: height * size.height + 2 * BOX_PADDING,
                borderColor: number === likelyTotal ? colors.accent : DARK_COLORS.primary,
              },
            ]}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, flexGrow: 0 },
  box: { position: 'absolute', borderWidth: 2, borderRadius: 6 },
});
