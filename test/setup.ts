import fc from "fast-check";
import { ScrollView, View } from "react-native";

fc.configureGlobal({ seed: 20_270_111 });

// Jest has no layout pass, and LegendList renders no rows until it has measured them and its viewport.
ScrollView.prototype.measure = (callback) => callback(0, 0, 390, 844, 0, 0);
View.prototype.measure = (callback) => callback(0, 0, 350, 66, 0, 0);

jest.mock("expo-symbols", () => ({ SymbolView: () => null }));
