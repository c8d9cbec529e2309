import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Icon, type IconName } from "@/components/icon/Icon";
import { Touchable } from "@/components/touchable/Touchable";
import type { ColorName } from "@/constants/colors";
import { FIELD_RADIUS } from "@/constants/spacing";
import { LARGE_TEXT_FONT_SCALE } from "@/constants/typography";
import { useColors } from "@/hooks/useColors";

const TONES = {
  info: { icon: "info", color: "text", background: "inset" },
  success: { icon: "check", color: "success", background: "successSoft" },
  danger: { icon: "error", color: "danger", background: "dangerSoft" },
} satisfies Record<string, { icon: IconName; color: ColorName; background: ColorName }>;

type NoticeProps = {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

/** An inline message. Screen readers announce the tones that report an outcome. */
export function Notice({ message, tone = "info", icon, action }: NoticeProps) {
  const colors = useColors();
  const { color, background } = TONES[tone];
  const textProps = {
    variant: "subhead",
    color,
    maxFontSizeMultiplier: LARGE_TEXT_FONT_SCALE,
  } as const;

  useEffect(() => {
    if (tone !== "info") {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, tone]);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? TONES[tone].icon} color={color} size={20} />
      <View style={styles.body}>
        <AppText {...textProps}>{message}</AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText {...textProps} font="semibold" style={styles.actionText}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, borderRadius: FIELD_RADIUS, padding: 12 },
  body: { flex: 1 },
  action: { alignSelf: "flex-start", marginTop: -4, marginBottom: -10 },
  actionText: { textDecorationLine: "underline" },
});
