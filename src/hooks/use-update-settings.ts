import { useServices } from './use-services';
import type { Settings } from '../lib/db/schema';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings, notifications } = useServices();
  return (changes) =>
    void settings.updateSettings(changes).catch((error: unknown) => notifications.showError(error));
}
