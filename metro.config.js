const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's decoders of QR codes and of images in PDFs.
config.resolver.assetExts.push('wasm');

// A library's modules are evaluated at their first use, so startup evaluates only the modules that it uses. The app's
// own stay eager, because some install listeners or globals when they are evaluated.
const sourceDirectory = path.join(__dirname, 'src');
const blockList = Object.fromEntries(
  readdirSync(sourceDirectory, { recursive: true }).map((file) => [path.join(sourceDirectory, file), true]),
);
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
