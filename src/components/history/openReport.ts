import { router } from 'expo-router';

export const openReport = (id: string): void => router.push({ pathname: '/report/[id]', params: { id } });
