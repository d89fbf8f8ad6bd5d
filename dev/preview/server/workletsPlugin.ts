import {transformAsync} from '@babel/core';
import type {Plugin, Rolldown} from 'vite';

/**
 * Compiles worklets in the app and in Swipeable, whose animated styles have no dependency arrays.
 * The `babel` option of vite-plugin-rnw skips pre-bundled dependencies and triples the build time.
 */
export function createWorkletsPlugin(): Plugin {
  const compiler = {
    name: 'worklets',
    transform: {
      filter: {
        id: [/^(?!.*node_modules).*\/src\/.*\.tsx?$/, /\/ReanimatedSwipeable\.js$/],
        code: /['"](worklet|react-native-reanimated|react-native-gesture-handler)['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
          plugins: ['react-native-worklets/plugin'],
        });
        return {code: result?.code ?? code, map: result?.map};
      },
    },
  } satisfies Rolldown.Plugin;
  return {
    ...compiler,
    enforce: 'pre',
    config: () => ({optimizeDeps: {rolldownOptions: {plugins: [compiler]}}}),
  };
}
