import { runInNewContext } from 'node:vm';

import { transformSync } from '@babel/core';

interface Worklet {
  __closure: object;
  __initData: { code: string };
}

/** Compiles `source`, which declares the function `worklet`, with the project's Babel config. */
function compileWorklet(source: string): Worklet {
  const result = transformSync(source, { filename: __filename, envName: 'production' });
  return runInNewContext(`${result?.code}; worklet`, { global: { Error } });
}

/** Evaluates the worklet's source text with its closure, as the UI runtime does. */
function callWorklet(worklet: Worklet, ...parameters: unknown[]): unknown {
  const context = { __closure: worklet.__closure, _recur: undefined };
  const boundFunction = runInNewContext(`(${worklet.__initData.code})`).bind(context);
  context._recur = boundFunction;
  return boundFunction(...parameters);
}

test('shortens the names of parameters and variables', () => {
  const worklet = compileWorklet(`
    function worklet(offset) { 'worklet'; const doubled = offset * 2; return doubled; }`);

  expect(worklet.__initData.code).toContain('(a){const b=a*2;return b;}');
});

test('keeps the keys of shorthand properties', () => {
  const worklet = compileWorklet(`
    function worklet({ height }) { 'worklet'; const width = height * 2; return { width }; }`);

  expect(callWorklet(worklet, { height: 3 })).toEqual({ width: 6 });
});

test('reads captured variables from the closure', () => {
  const worklet = compileWorklet(`
    const margin = 8;
    function worklet(height) { 'worklet'; return height + margin; }`);

  expect(callWorklet(worklet, 3)).toBe(11);
});

test('does not shadow a variable that already has a short name', () => {
  const worklet = compileWorklet(`
    const a = 10;
    function worklet(b) { 'worklet'; return [1].map((value) => a + b + value)[0]; }`);

  expect(callWorklet(worklet, 100)).toBe(111);
});

test('keeps recursive calls', () => {
  const worklet = compileWorklet(`
    function worklet(count) { 'worklet'; return count < 2 ? 1 : count * worklet(count - 1); }`);

  expect(callWorklet(worklet, 4)).toBe(24);
});

test('keeps the names in a worklet that calls eval', () => {
  const worklet = compileWorklet(`
    function worklet(offset) { 'worklet'; return eval('offset'); }`);

  expect(callWorklet(worklet, 5)).toBe(5);
});
