import type { ReactElement } from "react";
import { useDialog } from "@/hooks/useDialog";
import { useWords } from "@/hooks/useWords";
import { serverAddress } from "@/infrastructure/serverAddress";
import { shareText } from "@/infrastructure/sharing";
import { IconButton } from "@/components/base/Button";

/** Shares a link to one of the app's screens, below any `text`. The link opens the web app for those without it. */
export function ShareButton({
  label,
  text,
  path,
}: {
  label: string;
  text?: string;
  path: string;
}): ReactElement {
  const { t } = useWords();
  const showDialog = useDialog();
  const share = async (): Promise<void> => {
    const link = serverAddress() + path;
    const outcome = await shareText(text ? `${text}\n${link}` : link).catch(() => "failed" as const);
    if (outcome !== "offered") await showDialog({ title: t(`sharing.${outcome}`), message: link });
  };
  return <IconButton icon="share-social-outline" label={label} onPress={() => void share()} />;
}
