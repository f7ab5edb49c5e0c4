export function openSystemSettings(): Promise<void> {
  return Promise.reject(new Error('A page cannot open the settings of its browser'));
}
