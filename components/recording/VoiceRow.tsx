import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/icon/Icon";
import { ListRow, type ListRowProps } from "@/components/list-row/ListRow";
import { PILL_RADIUS } from "@/constants/spacing";
import { useColors } from "@/hooks/useColors";

type VoiceRowProps = ListRowProps & { icon: IconName; isPlaying?: boolean };

export function VoiceRow({ icon, isPlaying, subtitle, ...rowProps }: VoiceRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ListRow
      leading={
        <View
          style={[styles.badge, { backgroundColor: isPlaying ? colors.accent : colors.canvas }]}
        >
          <Icon name={icon} color={isPlaying ? "onAccent" : "accent"} size={22} />
        </View>
      }
      titleFont="semibold"
      subtitle={isPlaying ? t("recording.playing") : subtitle}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  badge: { padding: 11, borderRadius: PILL_RADIUS },
});
