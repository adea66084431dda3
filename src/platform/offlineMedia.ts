/** On a phone, bundled files are installed with the app, so there is nothing to fetch ahead. */
export async function holdMediaOffline(_files: number[]): Promise<void> {}

export const mediaSource = (file: number): number | { uri: string } => file;
