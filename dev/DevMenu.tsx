import { reloadAppAsync } from "expo";
import { type ReactNode, useState } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/button/Button";
import { Chip } from "@/components/chip/Chip";
import { Section } from "@/components/section/Section";
import { useColors } from "@/hooks/useColors";

import { type DevOptions, devStore, updateDevOptions } from "./devStore";
import { FAKE_API_MODES } from "./fake-api/modes";
import { SCENARIO_NAMES } from "./scenarios";

const DAY_STEPS = [-1, 1, 2, 7];
const FLAGS = ["isOffline", "deniesPermissions", "lacksEnglishVoice"] as const;

/** Opens from a handle in the screen's left margin, where it covers no control. */
export function DevMenu() {
  const colors = useColors();
  const options = useStore(devStore);
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={styles.handleArea}
      >
        <View style={[styles.handle, { backgroundColor: colors.freeze }]} />
      </Pressable>
    );
  }

  function renderOption(text: string, changes: Partial<DevOptions>, isSelected = false) {
    return (
      <Chip
        key={text}
        text={text}
        background="surface"
        isSelected={isSelected}
        onPress={() => void applyOptions(changes)}
      />
    );
  }

  return (
    <Modal animationType="slide" onRequestClose={() => setIsOpen(false)}>
      <ScrollView style={{ backgroundColor: colors.canvas }} contentContainerStyle={styles.menu}>
        <Button label="Close the dev menu" onPress={() => setIsOpen(false)} />
        <OptionGroup label="REPLACE ALL DATA">
          {SCENARIO_NAMES.map((scenario) => renderOption(scenario, { scenario }))}
        </OptionGroup>
        <OptionGroup label={`DATE OFFSET: ${options.dayOffset} DAYS`}>
          {DAY_STEPS.map((step) =>
            renderOption(step > 0 ? `+${step}` : `${step}`, { dayOffset: options.dayOffset + step })
          )}
          {renderOption("reset", { dayOffset: 0 })}
        </OptionGroup>
        <OptionGroup label="DEVICE">
          {FLAGS.map((flag) => renderOption(flag, { [flag]: !options[flag] }, options[flag]))}
        </OptionGroup>
        <OptionGroup label="STORAGE FAULT">
          {(["none", "diskFull", "openFails"] as const).map((storageFault) =>
            renderOption(storageFault, { storageFault }, storageFault === options.storageFault)
          )}
        </OptionGroup>
        <OptionGroup label="FAKE API">
          {[...FAKE_API_MODES, "unconfigured" as const].map((apiMode) =>
            renderOption(apiMode, { apiMode }, apiMode === options.apiMode)
          )}
        </OptionGroup>
      </ScrollView>
    </Modal>
  );
}

function OptionGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Section label={label}>
      <View style={styles.options}>{children}</View>
    </Section>
  );
}

/** Reloads the app for the options that it reads only at start. */
async function applyOptions(changes: Partial<DevOptions>) {
  await updateDevOptions(changes);
  if (changes.scenario || changes.apiMode || changes.storageFault === "openFails") {
    await reloadAppAsync();
  }
}

const styles = StyleSheet.create({
  handleArea: { position: "absolute", left: 0, top: "45%", width: 20, paddingVertical: 12 },
  handle: {
    width: 6,
    height: 44,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
    opacity: 0.6,
  },
  menu: { gap: 8, paddingHorizontal: 20, paddingVertical: 60 },
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
