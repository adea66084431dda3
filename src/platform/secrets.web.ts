export const readSecret = async (name: string): Promise<string | null> => localStorage.getItem(name);
export const writeSecret = async (name: string, value: string): Promise<void> => localStorage.setItem(name, value);
export const removeSecret = async (name: string): Promise<void> => localStorage.removeItem(name);
