import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Icon, type IconName } from "@/components/icon/Icon";
import { Touchable, type TouchableProps } from "@/components/touchable/Touchable";
import { type FontName, LARGE_TEXT_FONT_SCALE } from "@/constants/typography";
import { useLayout } from "@/hooks/useLayout";

export type ListRowProps = Partial<Omit<TouchableProps, "children" | "style">> & {
  title: string;
  subtitle?: string;
  titleFont?: FontName;
  icon?: IconName;
  isDestructive?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** With `onPress` the whole row is one control, so `trailing` must not hold another. */
export function ListRow(props: ListRowProps) {
  const { title, subtitle, titleFont, icon, isDestructive, leading, trailing, ...touchableProps } =
    props;
  // On a small phone, larger text beside a control would break inside its words.
  const maxFontScale = useLayout().isNarrow && trailing ? LARGE_TEXT_FONT_SCALE : undefined;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? "danger" : "textMuted"} />}
      {leading}
      <View style={styles.texts}>
        <AppText
          maxFontSizeMultiplier={maxFontScale}
          font={titleFont}
          color={isDestructive ? "danger" : "text"}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="subhead" color="textMuted" maxFontSizeMultiplier={maxFontScale}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!touchableProps.onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 52, paddingVertical: 10 },
  texts: { flex: 1 },
});
