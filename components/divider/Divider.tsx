import { View } from "react-native";

import { useColors } from "@/hooks/useColors";

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}
