import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  CARD_PADDING,
  MAX_CONTENT_WIDTH,
  NARROW_CONTENT_WIDTH,
  SCREEN_MARGIN,
} from "@/constants/spacing";

/** Derives the layout from the window, so that nothing waits for an `onLayout` pass. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const contentWidth = Math.min(width - 2 * SCREEN_MARGIN, MAX_CONTENT_WIDTH);
  return {
    contentWidth,
    cardContentWidth: contentWidth - 2 * CARD_PADDING,
    isNarrow: contentWidth < NARROW_CONTENT_WIDTH,
    fontScale,
    /** Centers the content column. */
    horizontalPadding: (width - contentWidth) / 2,
    topPadding: insets.top + 8,
    bottomPadding: Math.max(insets.bottom + 8, SCREEN_MARGIN),
  };
}
