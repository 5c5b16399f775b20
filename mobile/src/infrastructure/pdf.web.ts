let lastFrame: HTMLIFrameElement | undefined;

/**
 * A browser makes a PDF through its print dialog. expo-print would print the app's own screen there,
 * so the page goes in a hidden frame, in which no script may run.
 */
export async function sharePage(html: string, title: string): Promise<void> {
  // Some browsers keep reading the frame after `print` returns, so it stays until the next one.
  lastFrame?.remove();
  const frame = Object.assign(document.createElement("iframe"), { title, srcdoc: html, tabIndex: -1 });
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.setAttribute("aria-hidden", "true");
  Object.assign(frame.style, { position: "fixed", width: "0", height: "0", border: "0" });
  lastFrame = frame;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
