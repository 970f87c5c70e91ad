import { openSync } from 'fontkit';
import { join } from 'node:path';

const openFont = (fileName) => openSync(join(import.meta.dirname, '../../assets/fonts', fileName));

// Noto Sans has no ≥, ≤, arrows or ticks, which clinical text uses.
const FONTS = {
  bold: openFont('NotoSans-SemiBold.ttf'),
  regular: openFont('NotoSans-Regular.ttf'),
  symbols: openFont('DejaVuSans.ttf'),
};

export const REPLACEMENT_CHARACTER = '\ufffd';

const LINE_HEIGHT = 1.5;
// pdfkit needs quadratic time and memory to wrap unbroken text, so a long run ends at a space or else at the limit.
const PREFERRED_RUN_LENGTH = 150;
const MAX_RUN_LENGTH = 200;
// A letter or symbol with its combining marks, which must come from one font.
const CLUSTER_PATTERN = /\P{M}\p{M}{0,8}|\p{M}/gu;
// pdfkit has no bidirectional layout, so it would print these scripts' words in the wrong order.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

const listClusters = (text) =>
  text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replaceAll('\t', '    ')
    .match(CLUSTER_PATTERN) ?? [];

function findFontName(cluster, weight) {
  const hasGlyphs = (name) =>
    [...cluster].every((character) => FONTS[name].hasGlyphForCodePoint(character.codePointAt(0)));

  return RIGHT_TO_LEFT_PATTERN.test(cluster) ? undefined : [weight, 'symbols'].find(hasGlyphs);
}

function isRunFull({ text }) {
  return text.length >= MAX_RUN_LENGTH || (text.length >= PREFERRED_RUN_LENGTH && text.endsWith(' '));
}

/** Splits one line into `{ fontName, text }` runs. A cluster that no font has becomes the replacement character. */
function splitIntoRuns(line, weight) {
  const runs = [];

  for (const cluster of listClusters(line)) {
    const supportingFontName = findFontName(cluster, weight);
    const fontName = supportingFontName ?? weight;

    if (runs.at(-1)?.fontName !== fontName || isRunFull(runs.at(-1))) {
      runs.push({ fontName, text: '' });
    }
    runs.at(-1).text += supportingFontName ? cluster : REPLACEMENT_CHARACTER;
  }
  return runs;
}

export function hasUnsupportedCharacters(text) {
  return listClusters(text.replaceAll('\n', ' ')).some((cluster) => !findFontName(cluster, 'regular'));
}

export function registerFonts(document) {
  Object.entries(FONTS).forEach(([name, font]) => document.registerFont(name, font));
}

/** Writes wrapped text with its first baseline at `document.y`, and moves `document.y` to the next baseline. */
export function writeText(document, text, { color, size, weight = 'regular' }) {
  document.fillColor(color).fontSize(size);

  for (const line of text.split('\n')) {
    const runs = splitIntoRuns(line.trimEnd(), weight);

    if (runs.length === 0) {
      document.y += size * LINE_HEIGHT * 0.6;
    }
    runs.forEach((run, index) => {
      document.font(run.fontName);
      document.text(run.text, {
        baseline: 'alphabetic',
        continued: index < runs.length - 1,
        lineGap: size * LINE_HEIGHT - document.currentLineHeight(true),
      });
    });
  }
}
