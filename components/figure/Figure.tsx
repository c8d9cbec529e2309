import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { COMPACT_FONT_SCALE, type TextVariant } from "@/constants/typography";

type FigureProps = {
  value: string;
  caption: string;
  valueVariant?: TextVariant;
  captionVariant?: TextVariant;
  isCentered?: boolean;
};

/** A number above its caption. Figures in a row share its width. */
export function Figure(props: FigureProps) {
  const { value, caption, valueVariant = "title", captionVariant = "subhead", isCentered } = props;
  return (
    <View accessible aria-label={`${value} ${caption}`} style={styles.figure}>
      <AppText
        variant={valueVariant}
        numberOfLines={1}
        adjustsFontSizeToFit
        isCentered={isCentered}
      >
        {value}
      </AppText>
      <AppText
        variant={captionVariant}
        color="textMuted"
        isCentered={isCentered}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1 },
});
