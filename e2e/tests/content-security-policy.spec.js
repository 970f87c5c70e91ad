import { createSamplePdf } from '../../server/dev/sample-pdf.js';
import { expect, test } from '../support/fixtures.js';

// A refusal is also a console error, which would fail a page from `openTablet`. That fixture covers every other screen.
test('the policy admits a PDF frame and HTTPS video, and refuses inline scripts', async ({ page, server }) => {
  const videoUrl = 'https://video.invalid/exercise.mp4';

  await page.route(videoUrl, (route) => route.fulfill({ body: '', contentType: 'video/mp4' }));
  await page.goto(server.url);

  const videoRequest = page.waitForRequest(videoUrl);

  await page.evaluate(
    ([bytes, src]) => {
      const pdfUrl = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: 'application/pdf' }));
      const addElement = (name, properties) =>
        document.body.prepend(Object.assign(document.createElement(name), properties));

      window.violations = [];
      document.addEventListener('securitypolicyviolation', (event) => window.violations.push(event.effectiveDirective));
      addElement('iframe', { src: pdfUrl });
      addElement('video', { preload: 'auto', src });
      addElement('script', { textContent: 'window.hasRunInlineScript = true' });
    },
    [[...(await createSamplePdf())], videoUrl],
  );
  await videoRequest;

  await expect.poll(() => page.frames().some((frame) => frame.url().startsWith('blob:'))).toBe(true);
  await expect.poll(() => page.evaluate(() => window.violations)).toEqual(['script-src-elem']);
  expect(await page.evaluate(() => window.hasRunInlineScript)).toBeUndefined();
});
