/** Prints `text` alone. Printing the page would include the patients listed on it. */
export function printText(text) {
  const frame = document.createElement('iframe');

  // Some browsers print nothing from a frame with `display: none`.
  Object.assign(frame.style, { position: 'fixed', visibility: 'hidden' });
  document.body.append(frame);

  const { contentDocument, contentWindow } = frame;

  Object.assign(contentDocument.body.style, { font: '18pt/1.5 sans-serif', whiteSpace: 'pre-wrap' });
  contentDocument.body.textContent = text;
  contentWindow.addEventListener('afterprint', () => frame.remove());
  contentWindow.print();
}
