import { defineTask } from "expo-task-manager";
import notifee from "react-native-notify-kit";
import { COLLECT_TASK, runCollectTask } from "./background";
import { onNotificationEvent } from "./taps";

defineTask(COLLECT_TASK, runCollectTask);
notifee.onBackgroundEvent(onNotificationEvent);
notifee.onForegroundEvent(onNotificationEvent);
