import path from 'node:path';

/** Returns the project-relative paths of the source map's `sources` that are under dev/. */
export function findDevModules(sources: string[], projectRoot: string): string[] {
  return sources
    .map(source => path.relative(projectRoot, path.resolve(projectRoot, source)))
    .filter(relativePath => relativePath.startsWith(`dev${path.sep}`));
}
