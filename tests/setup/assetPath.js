/** A Jest transformer: an imported asset is its own path, so a fake can read the real file. */
module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }),
};
