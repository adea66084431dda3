/** Node's own `require`, for an ES module or a native addon that Jest's cannot load. */
export const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
