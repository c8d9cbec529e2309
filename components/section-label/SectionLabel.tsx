import { AppText, type AppTextProps } from "@/components/app-text/AppText";

export function SectionLabel(props: AppTextProps) {
  return <AppText variant="label" color="textMuted" role="heading" {...props} />;
}
