// Extends Expo's Babel transformer. Metro bundles every export of a library. For a browser, esbuild therefore compiles
// a module that has TREE_SHAKING_PRAGMA together with only the library code that its re-exports reach.

const path = require('node:path');
const upstreamTransformer = require('@expo/metro-config/babel-transformer');
const { buildSync } = require('esbuild');
const { packages } = require('./package-lock.json');

const TREE_SHAKING_PRAGMA = '// @tree-shake';
/** Metro's cache does not see the code that esbuild adds, so its key includes the versions of these packages. */
const TREE_SHAKEN_PACKAGES = ['firebase', 'zod'];

module.exports = {
  transform(input) {
    const { filename, options, src } = input;
    if (options.platform !== 'web' || !src.includes(TREE_SHAKING_PRAGMA)) return upstreamTransformer.transform(input);
    const entryPoints = [path.resolve(options.projectRoot, filename)];
    const { outputFiles } = buildSync({ entryPoints, bundle: true, format: 'esm', write: false });
    return upstreamTransformer.transform({ ...input, src: outputFiles[0].text });
  },
  getCacheKey(options) {
    const versions = TREE_SHAKEN_PACKAGES.map((name) => packages[`node_modules/${name}`].version);
    return [upstreamTransformer.getCacheKey(options), ...versions].join(':');
  },
};
