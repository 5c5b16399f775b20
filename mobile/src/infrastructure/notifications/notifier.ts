// The phone's own notifications, through a library that links no push vendor's SDK.
import type { Alert } from "@destinos/core";
import { getLocales } from "expo-localization";
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  TriggerType,
  type Notification,
} from "react-native-notify-kit";
import type { Notifier } from "@/application/push";
import { languageOf, translate } from "@/i18n";

/** Android lists the channel in its own settings, so its name is in the phone's language. */
export function createChannel(): Promise<string> {
  const t = translate[languageOf(getLocales())];
  return notifee.createChannel({ id: "alerts", name: t("alerts.title"), importance: AndroidImportance.HIGH });
}

async function notificationOf({ id, title, body, gazetteItemId }: Alert): Promise<Notification> {
  return {
    id,
    title,
    body,
    data: { gazetteItemId },
    android: {
      channelId: await createChannel(),
      // app.json makes this icon.
      smallIcon: "notification",
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: "default" },
  };
}

export const notifier: Notifier = {
  async show(alert) {
    await notifee.displayNotification(await notificationOf(alert));
  },
  async schedule(alert) {
    await notifee.createTriggerNotification(await notificationOf(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse(alert.dueAt),
      // An inexact alarm needs no special permission, and some minutes make no difference.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
    return true;
  },
  unschedule: (id) => notifee.cancelTriggerNotification(id),
};
