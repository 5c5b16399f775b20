/** Many desktop browsers have no share sheet, so there the text is copied. */
export async function shareText(text: string): Promise<"offered" | "copied"> {
  if (!navigator.share) return navigator.clipboard.writeText(text).then(() => "copied");
  await navigator.share({ text }).catch((error: Error) => {
    // Closing the sheet is no failure.
    if (error.name !== "AbortError") throw error;
  });
  return "offered";
}

export async function shareCalendar(name: string, ics: string): Promise<void> {
  const href = `data:text/calendar;charset=utf-8,${encodeURIComponent(ics)}`;
  Object.assign(document.createElement("a"), { href, download: name }).click();
}
