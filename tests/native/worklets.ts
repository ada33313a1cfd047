// On a phone, a worklet runs on the UI thread and crashes if it calls an ordinary function. A
// browser has one thread, so nothing there shows the fault.
import ts from 'typescript';

const RUNS_ON_UI =
  /^(useAnimated\w+|useDerivedValue|useFrameCallback|(run|schedule)OnUI\w*|with(Timing|Spring|Decay|Repeat))$/;
const GESTURE = /^use\w+Gesture$/;
const GESTURE_ON_JS = /\b(disableReanimated|runOnJS): true/;
const WORKLET_LIBRARY = /^react-native-(reanimated|worklets)$/;
const SAFE_METHODS = [
  ...['get', 'set', 'modify'],
  ...[Array, Number, String].flatMap(({ prototype }) => Object.getOwnPropertyNames(prototype)),
];

/** Counts the worklets in the files, and lists each of their calls to what is no worklet. */
export function checkWorklets(files) {
  const paths = { '@/*': [`${process.cwd()}/*`] };
  const program = ts.createProgram(files, { noResolve: true, noLib: true, types: [], paths });
  const checker = program.getTypeChecker();
  const declarationOf = (name) => checker.getSymbolAtLocation(name)?.declarations?.[0];

  /** The function that an expression is or names, through imports too. */
  function functionOf(node) {
    const symbol = ts.isShorthandPropertyAssignment(node)
      ? checker.getShorthandAssignmentValueSymbol(node)
      : ts.isIdentifier(node) && checker.getSymbolAtLocation(node);
    const original =
      symbol?.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol;
    const declared = original?.valueDeclaration ?? node;
    return [declared, declared.initializer].find((each) => each && ts.isFunctionLike(each));
  }

  function workletsAt(node) {
    if (isMarked(node)) return [node];
    if (!ts.isCallExpression(node)) return [];
    const hook = node.expression.getText();
    const onUi =
      RUNS_ON_UI.test(hook) || (GESTURE.test(hook) && !GESTURE_ON_JS.test(node.getText()));
    const given = onUi ? node.arguments.flatMap((argument) => argument.properties ?? argument) : [];
    return given.flatMap((each) => functionOf(each.initializer ?? each) ?? []);
  }

  function isSafe(callee, worklet) {
    if (ts.isPropertyAccessExpression(callee)) {
      return SAFE_METHODS.includes(callee.name.text) || isSafe(callee.expression, worklet);
    }
    const declaration = declarationOf(callee);
    const source = ts.findAncestor(declaration, ts.isImportDeclaration)?.moduleSpecifier.text;
    const isOwn = ts.findAncestor(declaration, (node) => node === worklet);
    return !declaration || isOwn || WORKLET_LIBRARY.test(source) || isMarked(functionOf(callee));
  }

  const worklets = new Set(program.getSourceFiles().flatMap(nodesIn).flatMap(workletsAt));
  const faults = [...worklets].flatMap((worklet) =>
    nodesIn(worklet)
      .filter((node) => ts.isCallExpression(node) && !isSafe(node.expression, worklet))
      .map(({ expression }) => `${worklet.getSourceFile().fileName}: ${expression.getText()}`),
  );
  return { count: worklets.size, faults };
}

const isMarked = (node) => node?.body?.statements?.[0]?.expression?.text === 'worklet';

function nodesIn(root) {
  const nodes = [root];
  for (const node of nodes) node.forEachChild((child) => void nodes.push(child));
  return nodes;
}
