const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's decoders of QR codes and of images in PDFs.
config.resolver.assetExts.push('wasm');
config.transformer.babelTransformerPath = require.resolve('./metro.transformer');

// A module is evaluated at the first use of an export, so the start pays only for what it needs. The conversation
// screen's imports stay eager, so that preloading it evaluates its code before it is opened.
const EAGER_DIRECTORIES = ['src/screens/conversations', 'src/components/messages', 'src/hooks/messages'];
const EAGER_FILES = ['src/components/conversations/ConversationHeader.tsx'];
const eagerFiles = EAGER_DIRECTORIES.flatMap((directory) =>
  readdirSync(path.join(__dirname, directory), { recursive: true }).map((file) => path.join(directory, file)),
)
  .concat(EAGER_FILES)
  .map((file) => path.join(__dirname, file));
config.transformer.getTransformOptions = async (entryFiles) => {
  // An entry is eager too: its import of expo installs the loader that the services' `import()` calls need.
  const blockList = Object.fromEntries([...entryFiles, ...eagerFiles].map((file) => [file, true]));
  return { transform: { experimentalImportSupport: true, inlineRequires: { blockList } } };
};

module.exports = config;
