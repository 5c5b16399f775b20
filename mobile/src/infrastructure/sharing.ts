import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** Opens the system's share sheet. */
export async function shareText(message: string): Promise<"offered" | "copied"> {
  await Share.share({ message });
  return "offered";
}

/** Offers an .ics file to the apps that take one. The app needs no access to the user's calendars. */
export async function shareCalendar(name: string, ics: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(ics);
  await shareAsync(file.uri, { mimeType: "text/calendar", UTI: "com.apple.ical.ics" });
}
