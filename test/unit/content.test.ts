import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAppContent } from '@grief/server/core/app-content';
import { CONTENT_DIR } from '@grief/server/core/content';
import { readArticles } from '@grief/server/features/articles/library';
import { AUDIO_DIR, TRACKS } from '@grief/server/features/audio/tracks';
import { parseScript } from '@grief/shared/narration';
import { describe, expect, onTestFinished, test } from 'vitest';

const articles = readArticles(join(CONTENT_DIR, 'articles'));
const ofKind = (kind) => articles.filter((article) => article.kind === kind);
const countWords = (text) => text.split(/\s+/).filter((word) => /\p{L}/u.test(word)).length;

test.each([
  ['thought', 12, 300, 500],
  ['guide', 18, 500, 900],
])('%s: there are %i or more, of %i to %i words', (kind, count, least, most) => {
  expect(ofKind(kind).length).toBeGreaterThanOrEqual(count);
  const lengths = ofKind(kind).map(({ id, body }) => ({ id, words: countWords(body) }));
  expect(lengths.filter(({ words }) => words < least || words > most)).toEqual([]);
});

test('guides cover every stage, and the subjects that other screens link to', () => {
  expect(new Set(ofKind('guide').map(({ stage }) => stage))).toEqual(
    new Set(['early', 'middle', 'later', 'any']),
  );
  const linked = `first-48-hours arranging-a-funeral paying-for-a-funeral talking-to-children returning-to-work
    anniversaries when-a-baby-dies after-a-suicide a-difficult-relationship when-to-seek-help sleep belongings`;
  expect(ofKind('guide').map(({ id }) => id)).toEqual(expect.arrayContaining(linked.split(/\s+/)));
});

test('the guides most likely to be read in danger say where help is', () => {
  const pointing = articles.filter(({ body }) => body.includes('**Get help now**')).map(({ id }) => id);
  const needed =
    'first-48-hours after-a-suicide when-a-baby-dies when-your-child-dies when-to-seek-help living-alone sleep';
  expect(pointing).toEqual(expect.arrayContaining(needed.split(' ')));
});

test('no article or session uses the words that hurt, or promises a cure', () => {
  const avoided =
    /\b(closure|mov(e|ed|ing) on|at least|better place|should\b[^.]*\bby now|commit\w* suicide|passed away|deceased|stages of grief|five stages|therap\w+|heal(s|ed|ing)?|cure[sd]?)\b|!/gi;
  const found = [...articles, ...TRACKS].flatMap(({ id, title, summary, body, transcript = [] }) =>
    ([title, summary, body, ...transcript].join('\n').match(avoided) ?? []).map((words) => `${id}: ${words}`),
  );
  expect(found).toEqual([]);
});

test("the content that is built into the app passes the server's check", () => {
  expect(checkAppContent).not.toThrow();
});

describe('an edited article', () => {
  const guide = (details = {}, body = 'Words.') => {
    const usual = { title: 'A', summary: 'B', stage: 'any', order: 1, tool: 'journal', next: 'other' };
    const lines = Object.entries({ ...usual, ...details }).map(([name, value]) => `${name}: ${value}`);
    return `---\n${lines.join('\n')}\n---\n\n${body}\n`;
  };
  function read(source, name = 'edited.md') {
    const folder = mkdtempSync(join(tmpdir(), 'articles-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    for (const kind of ['thoughts', 'guides']) mkdirSync(join(folder, kind));
    writeFileSync(join(folder, 'guides/other.md'), guide({ order: 2, next: 'edited' }));
    writeFileSync(join(folder, 'guides', name), source);
    return readArticles(folder)[0];
  }

  test('may be saved by a Windows editor, and gets curled quotation marks', () => {
    const source = guide({}, `**"Why?"** She said, "It's 'odd'."`);
    expect(read(`\uFEFF${source.replaceAll('\n', '\r\n')}`).body).toBe('**“Why?”** She said, “It’s ‘odd’.”');
  });

  test.each([
    ['no details', 'Only words.', /edited\.md:\nIt must begin/],
    ['an unknown stage', guide({ stage: 'denial' }), /edited\.md.*stage/s],
    ['a misspelt detail', guide({ sumary: 'B' }), /edited\.md.*sumary/s],
    ['a colon in its title', guide({ title: 'Sleep: a guide' }), /edited\.md.*line 1/s],
    ['no words', guide({}, ''), /edited\.md.*body/s],
    ['a next article that is missing', guide({ next: 'gone' }), /edited\.md, "next: gone"/],
    ['HTML', guide({}, '<script>alert(1)</script>'), /cannot show this html/],
    ['a picture', guide({}, '![A dove](https://example.org/dove.png)'), /cannot show this image/],
    ['a link that is not https', guide({}, '[Here](javascript:void)'), /must start with https/],
  ])('with %s is refused by name', (_fault, source, message) => {
    expect(() => read(source)).toThrow(message);
  });

  test('needs a file name that can be an address', () => {
    expect(() => read(guide(), 'My Guide.md')).toThrow(/My Guide\.md:\nName it/);
  });
});

describe('recordings', () => {
  /** Walks the frames of an MPEG-2 Layer III file, each of which holds 576 samples. */
  function secondsOf(mp3) {
    let seconds = 0;
    const tagLength = 10 + mp3.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0);
    for (let at = tagLength; at < mp3.length;) {
      if (mp3.readUInt16BE(at) !== 0xfff3) throw new Error(`No frame at byte ${at}`);
      const kbps = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160][mp3[at + 2] >> 4];
      const hertz = [22_050, 24_000, 16_000][(mp3[at + 2] >> 2) & 3];
      at += Math.floor((72_000 * kbps) / hertz) + ((mp3[at + 2] >> 1) & 1);
      seconds += 576 / hertz;
    }
    return seconds;
  }

  test.each(TRACKS)('$id lasts as long as it says, from 3 to 8 minutes', ({ id, durationSec }) => {
    expect(secondsOf(readFileSync(join(AUDIO_DIR, `${id}.mp3`)))).toBeCloseTo(durationSec, 0);
    expect(durationSec).toBeGreaterThanOrEqual(180);
    expect(durationSec).toBeLessThanOrEqual(480);
  });

  test('there are 8 or more, half of them free, in under 20 MB', () => {
    expect(TRACKS.length).toBeGreaterThanOrEqual(8);
    expect(TRACKS.filter(({ premium }) => !premium)).toHaveLength(Math.ceil(TRACKS.length / 2));
    expect(TRACKS.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)).toBeLessThan(20e6);
  });

  test('a script is words and pauses, and a mistyped pause is never read aloud', () => {
    expect(parseScript('Sit\r\ndown.\r\n\r\n[pause 4]\r\n\r\nRest.\r\n')).toEqual([
      { words: 'Sit down.', pauseSec: 4 },
      { words: 'Rest.', pauseSec: 0 },
    ]);
    expect(() => parseScript('Sit down. [pause 4]')).toThrow('Write a pause as [pause 8]');
  });
});
