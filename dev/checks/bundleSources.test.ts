import {findDevModules} from './bundleSources';

it('finds modules under dev/ by absolute or relative path', () => {
  const sources = ['/app/index.js', '/app/dev/fakes/fakeBilling.ts', 'dev/phone/index.js'];

  expect(findDevModules(sources, '/app')).toEqual([
    'dev/fakes/fakeBilling.ts',
    'dev/phone/index.js',
  ]);
});

it('ignores other directories named dev', () => {
  const sources = ['/dev/app/src/App.tsx', '/dev/app/node_modules/library/dev/index.js'];

  expect(findDevModules(sources, '/dev/app')).toEqual([]);
});
