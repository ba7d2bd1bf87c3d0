import * as fc from 'fast-check';

import { MODEL_ADVICE } from '@/test-support/loopback-model';

import { SECTIONS } from './contract';
import { readAdvice } from './read-advice';

const EMPTY = { setup: '', swing: '', club: '', mistake: '' };
const ANSWER = JSON.stringify(MODEL_ADVICE);
const allSections = (text) => JSON.stringify(Object.fromEntries(SECTIONS.map((s) => [s, text])));
const DRAFT = allSections('A draft.');

describe('the sections are found', () => {
  test.each([
    ['alone', ANSWER],
    ['after a byte order mark', `\uFEFF${ANSWER}`],
    ['in a code fence', `Sure!\n\`\`\`json\n${ANSWER}\n\`\`\``],
    ['in prose with stray marks', `For a 6" lip :} {roughly: ${ANSWER} Good luck {pal}!`],
    ['after thinking that holds a draft', `<think>\`\`\`json${DRAFT}\`\`\`</think>\n${ANSWER}`],
    ['after thinking that holds half a draft', `<think>{"setup": "Hm</think>${ANSWER}`],
    ['after thinking that the template opened', `Maybe ${DRAFT}</think>${ANSWER}`],
    ['between thoughts', `<Thinking>Hm</Thinking>${ANSWER}[THINK]${DRAFT}[/THINK]`],
    ['after a first try', `${DRAFT} No, better: ${ANSWER}`],
    ['before a remark', `${ANSWER} Or try {"club": "One more."}`],
    ['before the format, repeated', `${ANSWER} That follows ${allSections('...')}`],
    ['in a wrapper', `{"advice": ${ANSWER}}`],
    ['in a list', `[${ANSWER}]`],
    ['encoded twice', JSON.stringify(ANSWER)],
    ['with a trailing comma', ANSWER.replace(/}$/, ',\n}')],
    ['with a line break in a string', ANSWER.replace('back, ', 'back,\n  ')],
    ['under near names', ANSWER.replace('setup', 'Setup').replace('mistake', 'mistake_to_avoid')],
    ['with formatting tags', ANSWER.replace('Swinging harder.', '<p>Swinging <b>harder</b>.</p>')],
  ])('%s', (_, text) => {
    expect(readAdvice(text)).toEqual(MODEL_ADVICE);
  });

  test('whatever the thinking holds', () => {
    fc.assert(
      fc.property(fc.string(), fc.json(), (words, json) => {
        expect(readAdvice(`<think>${words}${DRAFT}${json}</think>${ANSWER}`)).toEqual(MODEL_ADVICE);
      }),
    );
  });

  test('with their own quotes, braces and backslashes intact', () => {
    const advice = { ...MODEL_ADVICE, swing: 'Think "low} and slow" \\ 2" behind, <10 mph.' };
    expect(readAdvice(`Here: ${JSON.stringify(advice)}`)).toEqual(advice);
  });
});

test.each(SECTIONS)('the rest are kept when %s is missing or unreadable', (name) => {
  for (const value of [undefined, null, '', 7, { a: 'b' }, '{"a":"b"}', '<div>Hi</div>']) {
    const text = JSON.stringify({ ...MODEL_ADVICE, [name]: value });
    expect(readAdvice(text)).toEqual({ ...MODEL_ADVICE, [name]: '' });
  }
});

test('a section that came as a list reads as lines', () => {
  expect(readAdvice('{"swing": ["Short.", "Smooth."]}')).toEqual({
    ...EMPTY,
    swing: 'Short.\nSmooth.',
  });
});

describe('plain text is one block under Setup', () => {
  test.each([
    'Just hit it.',
    'Setup: ball back.\n\nSwing: "smooth".',
    '[Tip] Take <your 150 club> if the wind is < 10 mph & you carry > 140 {roughly}.',
    '7 iron',
  ])('%j', (text) => {
    expect(readAdvice(text)).toEqual({ ...EMPTY, setup: text });
  });

  test.each([
    `<think>${DRAFT}</think> Just hit it.`,
    '```text\nJust hit it.\n```',
    'Just <b>hit</b> it.',
  ])('without what surrounds it in %j', (text) => {
    expect(readAdvice(text)).toEqual({ ...EMPTY, setup: 'Just hit it.' });
  });
});

describe('there is no advice', () => {
  test.each([
    ' ',
    '{}',
    '[]',
    'null',
    '```json\n{}\n```',
    '{"setup": 4}',
    '{"status": "ok"}',
    'Here you go: {"tip": "Swing."}',
    "{'setup': 'Ball back.'}",
    'Here: { setup: "Ball back." }',
    '"setup": "Ball back."}',
    allSections(' '),
    `<think>${DRAFT}</think>`,
    `<think>${DRAFT}`,
    `${DRAFT} No, better: {"setup": "Ball`,
    '<!DOCTYPE html><title>Guest Wi-Fi',
    '<html><script>start({"club": "Pine Hills"})</script></html>',
    '<p>Please sign in.</p>',
    'Moved <a href="/login">here</a>.',
  ])('in %j', (text) => {
    expect(readAdvice(text)).toBeUndefined();
  });

  test.each(['', 'Sure!\n```json\n', '{"advice": '])('in JSON cut anywhere, after %j', (lead) => {
    for (let length = 1; length < ANSWER.length; length++) {
      expect(readAdvice(lead + ANSWER.slice(0, length))).toBeUndefined();
    }
  });

  test('in more text than a record holds', () => {
    expect(readAdvice('x'.repeat(8000))).toBeDefined();
    expect(readAdvice('x'.repeat(8001))).toBeUndefined();
  });
});

// At this length, a reader that went back over the text would never finish.
test.each(['Hm. ', ' ', '{', '{"', '{ ', '"', '<', '<think>', '</think>', '<p> ', '```', DRAFT])(
  'a model stuck on %j for a million characters is read through',
  (piece) => {
    const rambling = piece.repeat(1_000_000 / piece.length);
    expect(readAdvice(`<think>${rambling}</think>${ANSWER}`)).toEqual(MODEL_ADVICE);
    expect(readAdvice(`${rambling} {"setup": "Ball`)).toBeUndefined();
  },
);
