import { useState } from "react";

import { BottomSheet } from "@/components/bottom-sheet/BottomSheet";
import { Chip } from "@/components/chip/Chip";
import { ChoiceRow } from "@/components/choice-row/ChoiceRow";
import { DividedList } from "@/components/divided-list/DividedList";

type Option = { name: string; detail?: string; isSelected: boolean; onToggle: () => void };

/** A chip that names its selected options and opens a sheet of checkboxes. */
export function MultiSelectChip({ title, options }: { title: string; options: Option[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const selection = options
    .filter((option) => option.isSelected)
    .map((option) => option.name)
    .join(", ");
  return (
    <>
      <Chip
        text={selection || title}
        label={selection ? `${title}: ${selection}` : title}
        background="surface"
        trailingIcon="chevronDown"
        isSelected={selection !== ""}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <DividedList>
            {options.map(({ name, detail, isSelected, onToggle }) => (
              <ChoiceRow
                key={name}
                role="checkbox"
                title={detail ? `${name} · ${detail}` : name}
                isSelected={isSelected}
                onPress={onToggle}
              />
            ))}
          </DividedList>
        </BottomSheet>
      )}
    </>
  );
}
