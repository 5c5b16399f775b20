import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** In points. Android takes its margins from the page's style sheet, and iOS from here. */
const A4 = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

/** Makes a PDF on the phone, with no network, and opens the system's share sheet. */
export async function sharePage(html: string, title: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4 });
  // The printed file has a random name, which is what its receiver would see.
  const named = new File(Paths.cache, `${title}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { dialogTitle: title, mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
