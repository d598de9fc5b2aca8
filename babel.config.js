const TOOLKIT_CATEGORIES = ['array', 'error', 'function', 'math', 'object', 'predicate', 'promise', 'string', 'util'];

function getToolkitSubpath(name) {
  const category = TOOLKIT_CATEGORIES.find((candidate) => name in require(`es-toolkit/${candidate}`));
  return `es-toolkit/${category}/${name[0].toLowerCase()}${name.slice(1)}`;
}

/** Imports each es-toolkit function from its own entry point, since Metro would bundle all of them. */
function splitToolkitImports({ types }) {
  const createImport = (specifier) =>
    types.importDeclaration([specifier], types.stringLiteral(getToolkitSubpath(specifier.imported.name)));
  return {
    visitor: {
      ImportDeclaration(path) {
        if (path.node.source.value === 'es-toolkit') path.replaceWithMultiple(path.node.specifiers.map(createImport));
      },
    },
  };
}

module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's plugin imports only the components in use.
  env: { production: { plugins: ['react-native-paper/babel', splitToolkitImports] } },
};
