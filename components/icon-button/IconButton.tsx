import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/icon/Icon";
import { Touchable, type TouchableProps } from "@/components/touchable/Touchable";
import type { ColorName } from "@/constants/colors";
import { MIN_TOUCH_SIZE, PILL_RADIUS } from "@/constants/spacing";
import { useColors } from "@/hooks/useColors";

export type IconButtonProps = TouchableProps & {
  icon: IconName;
  color?: ColorName;
  background?: ColorName;
  size?: number;
};

export function IconButton(props: IconButtonProps) {
  const { icon, color, background, size = MIN_TOUCH_SIZE, style, ...touchableProps } = props;
  const colors = useColors();
  return (
    <Touchable
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: PILL_RADIUS },
});
