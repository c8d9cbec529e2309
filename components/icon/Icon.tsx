import { type AndroidSymbol, type SFSymbol, SymbolView } from "expo-symbols";
import { PixelRatio, Platform, View } from "react-native";

import type { ColorName } from "@/constants/colors";
import { useColors } from "@/hooks/useColors";

/** Each icon's SF Symbol and Material Symbol. */
const SYMBOLS = {
  add: ["plus", "add"],
  back: ["chevron.left", "arrow_back"],
  bell: ["bell", "notifications"],
  check: ["checkmark", "check"],
  chevronDown: ["chevron.down", "keyboard_arrow_down"],
  chevronRight: ["chevron.right", "chevron_right"],
  chevronUp: ["chevron.up", "keyboard_arrow_up"],
  clock: ["clock", "schedule"],
  close: ["xmark", "close"],
  compare: ["arrow.left.arrow.right", "compare_arrows"],
  delete: ["trash", "delete"],
  edit: ["square.and.pencil", "edit_square"],
  error: ["exclamationmark.circle", "error"],
  export: ["square.and.arrow.up", "upload"],
  flame: ["flame.fill", "local_fire_department"],
  freeze: ["snowflake", "ac_unit"],
  import: ["square.and.arrow.down", "download"],
  info: ["info.circle", "info"],
  lock: ["lock", "lock"],
  microphone: ["mic", "mic"],
  offline: ["wifi.slash", "wifi_off"],
  packs: ["rectangle.stack", "style"],
  pencil: ["pencil", "edit"],
  play: ["play.fill", "play_arrow"],
  remove: ["minus", "remove"],
  reset: ["arrow.counterclockwise", "restart_alt"],
  restore: ["tray.and.arrow.up", "unarchive"],
  search: ["magnifyingglass", "search"],
  send: ["arrow.up", "arrow_upward"],
  setAside: ["archivebox", "archive"],
  settings: ["gearshape", "settings"],
  sparkles: ["sparkles", "wand_stars"],
  speaker: ["speaker.wave.2.fill", "volume_up"],
  stop: ["stop.fill", "stop"],
  undo: ["arrow.uturn.backward", "undo"],
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof SYMBOLS;

type IconProps = { name: IconName; color?: ColorName; size?: number };

/** Decorative: the control around it carries the label. */
export function Icon({ name, color = "textMuted", size = 24 }: IconProps) {
  const colors = useColors();
  const [ios, android] = SYMBOLS[name];
  // Android draws the symbol as text, which the font scale would enlarge past its frame.
  const symbolSize = Platform.OS === "android" ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android, web: android }}
        size={symbolSize}
        tintColor={colors[color]}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
