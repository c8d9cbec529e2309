import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Icon, type IconName } from "@/components/icon/Icon";
import { Touchable } from "@/components/touchable/Touchable";
import type { ColorName } from "@/constants/colors";
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, PILL_RADIUS } from "@/constants/spacing";
import { COMPACT_FONT_SCALE, LARGE_TEXT_FONT_SCALE } from "@/constants/typography";
import { useColors } from "@/hooks/useColors";
import { useLayout } from "@/hooks/useLayout";

type ButtonColors = { content: ColorName; background?: ColorName; border?: ColorName };

const VARIANTS = {
  primary: { content: "onAccent", background: "accent" },
  secondary: { content: "accent", border: "accent" },
  text: { content: "accent" },
  success: { content: "onAccent", background: "success" },
  danger: { content: "danger", background: "dangerSoft", border: "danger" },
} satisfies Record<string, ButtonColors>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** A second, smaller line. */
  caption?: string;
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps) {
  const { label, onPress, variant = "primary", caption, icon, disabled, isLoading, style } = props;
  const colors = useColors();
  const { isNarrow } = useLayout();
  const { content, background, border }: ButtonColors = VARIANTS[variant];
  const textProps = {
    color: content,
    isCentered: true,
    maxFontSizeMultiplier: isNarrow ? COMPACT_FONT_SCALE : LARGE_TEXT_FONT_SCALE,
  };
  return (
    <Touchable
      label={caption ? `${label}, ${caption}` : label}
      disabled={disabled}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        variant === "text" && styles.textButton,
        caption !== undefined && styles.captionedButton,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: 1.5 },
        style,
      ]}
    >
      <View style={styles.row}>
        {isLoading && <ActivityIndicator color={colors[content]} />}
        {icon && !isLoading && <Icon name={icon} color={content} size={20} />}
        <AppText font="semibold" style={styles.label} {...textProps}>
          {label}
        </AppText>
      </View>
      {caption && (
        <AppText variant={isNarrow ? "small" : "caption"} {...textProps}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: PILL_RADIUS,
    paddingHorizontal: 20,
    paddingVertical: 6,
  },
  textButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
  captionedButton: { paddingHorizontal: 4 },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  label: { flexShrink: 1 },
});
