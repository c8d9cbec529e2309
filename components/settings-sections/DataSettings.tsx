import { useTranslation } from "react-i18next";

import { BackupProgress } from "@/components/backup-progress/BackupProgress";
import { ListRow } from "@/components/list-row/ListRow";
import { ListSurface } from "@/components/list-surface/ListSurface";
import { Section } from "@/components/section/Section";
import { useBackup } from "@/hooks/useBackup";
import { useResetProgress } from "@/hooks/useResetProgress";

export function DataSettings() {
  const { t } = useTranslation();
  const { task, exportBackup, importBackup } = useBackup();
  const resetProgress = useResetProgress();
  return (
    <Section label={t("settings.data")} note={t("settings.dataHint")}>
      <ListSurface>
        {task && <BackupProgress task={task} />}
        {!task && (
          <ListRow icon="export" title={t("backup.export")} onPress={() => void exportBackup()} />
        )}
        {!task && (
          <ListRow icon="import" title={t("backup.import")} onPress={() => void importBackup()} />
        )}
        <ListRow
          icon="reset"
          title={t("settings.reset")}
          isDestructive
          disabled={task !== null}
          onPress={() => void resetProgress()}
        />
      </ListSurface>
    </Section>
  );
}
