// A Babel plugin: a module's `const name = call()` is worked out when it is first read, not when the module loads.
// Only for modules whose calls have no other effect.
module.exports = ({ template, types }) => {
  const memoized = template.statements`let VALUE; const READ = () => (VALUE ??= INIT);`;
  const exported = template.statement`Object.defineProperty(exports, NAME, { enumerable: true, get: READ });`;

  const makesCall = (node) =>
    types.isCallExpression(node) ||
    (types.isObjectExpression(node) && node.properties.some(({ value }) => makesCall(value)));

  const deferrable = (statement) => {
    const declaration = statement.isExportNamedDeclaration() ? statement.node.declaration : statement.node;
    const [only, other] = declaration?.kind === 'const' ? declaration.declarations : [];
    return !other && types.isIdentifier(only?.id) && makesCall(only.init) ? only : undefined;
  };

  // At the exit the types, which also name these constants, are gone.
  const exit = (program) => {
    const { scope } = program;
    for (const statement of program.get('body')) {
      const constant = deferrable(statement);
      if (!constant) continue;
      const { name } = constant.id;
      const [VALUE, READ] = [name, `read_${name}`].map((hint) => scope.generateUid(hint));
      scope.crawl();
      for (const use of scope.getBinding(name).referencePaths.filter((path) => path.isIdentifier()))
        use.replaceWith(types.callExpression(types.identifier(READ), []));
      statement.replaceWithMultiple([
        ...memoized({ VALUE, READ, INIT: constant.init }),
        ...(statement.isExportNamedDeclaration()
          ? [exported({ NAME: types.stringLiteral(name), READ })]
          : []),
      ]);
    }
  };
  return { visitor: { Program: { exit } } };
};
