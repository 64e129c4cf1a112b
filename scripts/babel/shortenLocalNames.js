const LETTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Yields a to Z, then a1 to Z1, and so on, except for `excludedNames`. */
function* generateNames(excludedNames) {
  for (let suffix = 0; ; suffix++) {
    for (const letter of LETTERS) {
      const name = `${letter}${suffix || ''}`;
      if (!excludedNames.has(name)) yield name;
    }
  }
}

/**
 * A Babel plugin for the `extraPlugins` option of the Worklets plugin. A worklet ships as source
 * text, which Hermes does not minify. Each new name is unique in its worklet, so it shadows nothing.
 */
module.exports = function shortenLocalNames() {
  function renameBindings(program) {
    // Registers the declaration of captured variables, which the Worklets plugin has just inserted.
    program.scope.crawl();

    const existingNames = new Set();
    const scopes = new Set();
    program.traverse({
      Identifier: ({ node }) => void existingNames.add(node.name),
      Scopable: ({ scope }) => void scopes.add(scope),
    });

    // A direct `eval` can refer to any variable by its name.
    if (existingNames.has('eval')) return;

    const names = generateNames(existingNames);
    for (const scope of scopes) {
      for (const [name, binding] of Object.entries(scope.bindings)) {
        // Declared functions keep their names for stack traces.
        if (name.length > 2 && !binding.path.isFunction()) scope.rename(name, names.next().value);
      }
    }
  }

  return { visitor: { Program: { exit: renameBindings } } };
};
