/** Props that make a control answer the keyboard once for each press. A phone does this by itself. */
export const keyProps = (_onSpace?: () => void): object => ({});
