import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Icon, type IconName } from "@/components/icon/Icon";
import type { ColorName } from "@/constants/colors";
import type { FontName } from "@/constants/typography";
import { useColors } from "@/hooks/useColors";

export type PillProps = {
  text: string;
  color?: ColorName;
  background?: ColorName;
  font?: FontName;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
};

export function Pill(props: PillProps) {
  const {
    text,
    color = "text",
    background = "canvas",
    font,
    icon,
    iconColor,
    trailingIcon,
  } = props;
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={iconColor ?? color} size={17} />}
      <AppText variant="subhead" font={font} color={color} style={styles.text}>
        {text}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    maxWidth: "100%",
    borderRadius: 18,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
