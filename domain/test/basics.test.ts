import { describe, expect, test } from 'vitest';
import { dateIn, documentInput, foldText, formatNumber, routeInput, withDateCheck } from '../src';

const letter = { title: 'Budget request', direction: 'incoming', docType: 'letter', priority: 'normal' };
const problemWith = (fields: object) =>
  documentInput.safeParse({ ...letter, ...fields }).error?.issues[0]?.message;

describe('search folding', () => {
  test.each([
    ['Đề nghị', 'de nghi'],
    ['Đề nghị'.normalize('NFD'), 'de nghi'],
    ['João', 'joao'],
    ['SØREN Łódź', 'soren lodz'],
    ['ПРИКАЗ Ёлка', 'приказ елка'],
    ['ΟΔΌΣ', 'οδοσ'],
    ['İSTANBUL ılık', 'istanbul ilik'],
    ['Straße', 'strasse'],
    [' two\u00a0 words\n', 'two words'],
    ['ＰＰＯ‑２０２７', 'ppo-2027'],
    ['l’état', "l'etat"],
  ])('%s is found as %s', (text, folded) => expect(foldText(text)).toBe(folded));
});

describe('typed text', () => {
  test('is trimmed and stored as NFC', () => {
    expect(documentInput.parse({ ...letter, title: '  Đề nghị\n'.normalize('NFD') }).title).toBe('Đề nghị');
  });

  test('is measured in code points', () => {
    expect(problemWith({ title: '😀'.repeat(200) })).toBeUndefined();
    expect(problemWith({ title: '😀'.repeat(201) })).toBe('Title must have 3 to 200 characters');
    expect(problemWith({ title: '😀😀' })).toBe('Title must have 3 to 200 characters');
    expect(problemWith({ title: '   ' })).toBe('Title is required');
  });

  test.each(['a\0bc', 'ab\ud800c'])('that no database can hold is refused', (title) => {
    expect(problemWith({ title })).toBe('Title has a character that cannot be stored');
  });

  test('left empty in an optional field means none', () => {
    expect(documentInput.parse({ ...letter, senderRef: ' ', deadline: '' })).toMatchObject({
      senderRef: null,
      deadline: null,
    });
  });
});

describe('dates', () => {
  test.each(['2027-02-29', '2027-13-01', '06/01/2027', '2027-01-06T00:00:00Z', '0000-01-01'])(
    '%s is refused',
    (deadline) => {
      expect(problemWith({ deadline })).toBe('Enter a real date as YYYY-MM-DD');
    },
  );

  test("today is the organization's, not the server's", () => {
    expect(dateIn('Asia/Bangkok', new Date('2026-12-31T17:30:00Z'))).toBe('2027-01-01');
    expect(dateIn('America/New_York', new Date('2027-01-01T02:00:00Z'))).toBe('2026-12-31');
  });

  test('only a newly entered date is checked against today', () => {
    const form = withDateCheck(documentInput, {
      field: 'deadline',
      today: '2027-01-06',
      saved: '2027-01-01',
    });
    const accepts = (deadline: string) => form.safeParse({ ...letter, deadline }).success;
    expect(['2027-01-01', '2027-01-05', '2027-01-06'].map(accepts)).toEqual([true, false, true]);
  });
});

test('100000 follows 99999', () => {
  expect([99_999, 100_000].map((n) => formatNumber('PPO', 'ref', 2027, n))).toEqual([
    'PPO-2027-99999',
    'PPO-2027-100000',
  ]);
  expect(formatNumber('PPO', 'incoming', 2027, 7)).toBe('PPO-IN-2027-00007');
});

test('a route needs someone who must act, and at most 200 recipients', () => {
  const problem = (recipients: object[]) => routeInput.safeParse({ recipients }).error?.issues[0]?.message;
  const user = { toType: 'user', toId: 'a' };
  expect(problem([])).toBe('Choose at least one recipient');
  expect(problem([{ ...user, copy: true }])).toBe('At least one recipient must be for action');
  expect(problem(Array(200).fill(user))).toBeUndefined();
  expect(problem(Array(201).fill(user))).toBe('A route has at most 200 recipients');
});
