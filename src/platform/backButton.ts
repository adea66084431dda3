import { BackHandler } from 'react-native';

/** Takes over Android's back button. Returns the way to give it back. */
export function onBackButton(handle: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handle();
    return true;
  });
  return () => subscription.remove();
}
