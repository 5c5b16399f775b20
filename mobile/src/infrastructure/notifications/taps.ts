// A tap comes as a foreground event, a background event or the app's initial notification, and often as two of them.
import notifee, { EventType, type Event, type Notification } from "react-native-notify-kit";

type Handler = (gazetteItemId: string) => void;

const handled = new Set<string | undefined>();
let handler: Handler | undefined;
/** A tap that came before the screens were ready. */
let waiting: string | undefined;

function tapped(notification: Notification | undefined): void {
  const itemId = notification?.data?.gazetteItemId;
  if (typeof itemId !== "string" || handled.has(notification?.id)) return;
  handled.add(notification?.id);
  if (handler) handler(itemId);
  else waiting = itemId;
}

export async function onNotificationEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) tapped(detail.notification);
}

export function onTap(open: Handler): () => void {
  handler = open;
  if (waiting) open(waiting);
  waiting = undefined;
  void notifee.getInitialNotification().then(
    (initial) => tapped(initial?.notification),
    () => undefined,
  );
  return () => (handler = undefined);
}
