export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  return address.replace(/\/+$/, '');
}
