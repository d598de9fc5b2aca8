import { difference } from 'es-toolkit';
import rootLockfile from '../../../package-lock.json';
import lockfile from '../../package-lock.json';
import manifest from '../../package.json';

function listPackageVersions({ packages }) {
  return Object.entries(packages)
    .filter(([path]) => path.includes('node_modules/'))
    .map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`);
}

describe('functions/package-lock.json, which `npm run lock:functions` writes', () => {
  test('has the dependencies of the manifest', () => {
    expect(lockfile.packages[''].dependencies).toEqual(manifest.dependencies);
  });

  test('has only versions that the root lockfile installs', () => {
    expect(difference(listPackageVersions(lockfile), listPackageVersions(rootLockfile))).toEqual([]);
  });

  test('names no registry and no workspace', () => {
    expect(Object.values(lockfile.packages).filter(({ resolved, extraneous }) => resolved ?? extraneous)).toEqual([]);
  });
});
