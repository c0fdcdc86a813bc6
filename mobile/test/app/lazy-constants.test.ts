import { transformSync } from '@babel/core';

test('a constant made by a call is made once, on first use, and with it only what it needs', () => {
  const source = `
    const text: Schema = make('text');
    const parts = { extra: make('extra') };
    export const comment = make('comment', { text, ...parts });
    export const unused = make('unused');
    export type Comment = typeof comment;`;
  const { code } = transformSync(source, {
    configFile: false,
    caller: { name: 'metro', platform: 'web' } as { name: string },
    plugins: [require.resolve('../../plugins/lazy-constants')],
    presets: [['babel-preset-expo', { enableBabelRuntime: false }]],
    filename: 'schemas.ts',
  })!;
  const make = jest.fn((name: string, shape?: object) => ({ name, ...shape }));
  const exported: { comment?: object } = {};
  new Function('exports', 'make', code!)(exported, make);
  expect(make).not.toHaveBeenCalled();
  expect(exported.comment).toEqual({ name: 'comment', text: { name: 'text' }, extra: { name: 'extra' } });
  expect(exported.comment).toBe(exported.comment);
  expect(make).toHaveBeenCalledTimes(3);
});
