/** Those of `texts` that stand in a module of the bundle which `start` evaluates. */
export async function evaluatedBy(page, start, texts) {
  await page.coverage.startJSCoverage();
  await start();
  await page.waitForLoadState('networkidle');
  const scripts = await page.coverage.stopJSCoverage();
  return texts.filter((text) => wasEvaluated(scripts, text));
}

function wasEvaluated(scripts, text) {
  const { source, functions } = scripts.find((script) => script.source?.includes(text));
  const body = source.indexOf('{', source.lastIndexOf('__d(function', source.indexOf(text)));
  return functions
    .flatMap(({ ranges }) => ranges)
    .filter(({ startOffset, endOffset }) => startOffset <= body && body < endOffset)
    .every(({ count }) => count > 0);
}
