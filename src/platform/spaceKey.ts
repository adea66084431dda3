/** Props that let the space bar work a control. A phone's keyboard support does this by itself. */
export const spaceKeyProps = (_onPress: () => void): object => ({});
