let printFrame = null;

/** Opens the browser's print dialog for the document, where it can be saved as a PDF. */
export async function outputDocument({ title, html }) {
  // Some browsers return from print() while still reading the frame, so it stays until the next one.
  printFrame?.remove();
  const frame = document.createElement('iframe');
  printFrame = frame;
  Object.assign(frame, {
    title,
    srcdoc: html,
    sandbox: 'allow-modals allow-same-origin',
    inert: true,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // Browsers name the saved file after the top page, not the frame.
  const pageTitle = document.title;
  document.title = title;
  frame.contentWindow.print();
  document.title = pageTitle;
}
