import path from 'node:path';
import ts from 'typescript';
import { REPOSITORY_DIRECTORY } from '../support/paths';

function findNodes(root: ts.Node, isMatch: (node: ts.Node) => boolean) {
  const nodes = [];
  (function visitNode(node) {
    if (isMatch(node)) nodes.push(node);
    ts.forEachChild(node, visitNode);
  })(root);
  return nodes;
}

function readProject(workspace: string) {
  const directory = path.join(REPOSITORY_DIRECTORY, workspace);
  const { config } = ts.readConfigFile(path.join(directory, 'tsconfig.json'), ts.sys.readFile);
  return ts.parseJsonConfigFileContent(config, ts.sys, directory);
}

/** Returns every value that a string expression can have, or none when its type is `string`. */
function listValues(checker: ts.TypeChecker, node: ts.Expression): string[] {
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isConditionalExpression(node))
    return [node.whenTrue, node.whenFalse].flatMap(branch => listValues(checker, branch));
  if (ts.isTemplateExpression(node)) {
    return node.templateSpans.reduce(
      (prefixes, { expression, literal }) =>
        listValues(checker, expression).flatMap(value =>
          prefixes.map(prefix => prefix + value + literal.text),
        ),
      [node.head.text],
    );
  }
  const declaredType = checker.getTypeAtLocation(node);
  const type = checker.getBaseConstraintOfType(declaredType) ?? declaredType;
  return (type.isUnion() ? type.types : [type]).flatMap(member =>
    member.isLiteral() ? [String(member.value)] : [],
  );
}

/**
 * Reads the app's source. `requestedKeys` are the arguments of `t`. `possibleKeys` adds every other
 * dotted string, since a key can reach `t` through a constant.
 */
export function findAppKeys() {
  const { fileNames, options } = readProject('app');
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const sources = fileNames
    .filter(fileName => !fileName.includes('/src/i18n/'))
    .map(fileName => program.getSourceFile(fileName));
  const findInSources = isMatch => sources.flatMap(source => findNodes(source, isMatch));

  const requestedKeys = findInSources(
    node => ts.isCallExpression(node) && /^(i18n\.)?t$/.test(node.expression.getText()),
  ).flatMap(call => listValues(checker, call.arguments[0]));
  const dottedStrings = findInSources(
    node =>
      (ts.isStringLiteral(node) || ts.isTemplateExpression(node)) && /^.\w+\./.test(node.getText()),
  ).flatMap(node => listValues(checker, node));
  return { requestedKeys, possibleKeys: new Set([...requestedKeys, ...dottedStrings]) };
}

function isLocaleTable(node: ts.Node, locale: string) {
  return (
    (ts.isPropertyAssignment(node) || ts.isVariableDeclaration(node)) &&
    node.name.getText() === locale
  );
}

function listTableKeys(node: ts.Expression, prefix = ''): string[] {
  if (ts.isSatisfiesExpression(node)) return listTableKeys(node.expression, prefix);
  if (!ts.isObjectLiteralExpression(node)) return [];
  return node.properties.filter(ts.isPropertyAssignment).flatMap(({ name, initializer }) => {
    const key = prefix + name.getText();
    return [key, ...listTableKeys(initializer, `${key}.`)];
  });
}

/** Parses each file of `workspace`. A table is the value of a property or constant `tr` or `en`. */
export function readLocaleTables(workspace: string) {
  return readProject(workspace).fileNames.map(fileName => {
    const source = ts.createSourceFile(
      fileName,
      ts.sys.readFile(fileName),
      ts.ScriptTarget.Latest,
      true,
    );
    const [turkishTables, englishTables] = ['tr', 'en'].map(locale =>
      findNodes(source, node => isLocaleTable(node, locale)).map(node => node.initializer),
    );
    return {
      filePath: path.relative(REPOSITORY_DIRECTORY, fileName),
      turkishKeys: turkishTables.map(table => listTableKeys(table).sort()),
      englishKeys: englishTables.map(table => listTableKeys(table).sort()),
      codeOutsideTables: [...turkishTables, ...englishTables].reduce(
        (code, table) => code.replace(table.getText(), ''),
        source.text,
      ),
    };
  });
}
