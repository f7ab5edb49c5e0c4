/** What the native modules see and do in a test. `setup.ts` connects them to it. */
export const phone = {};

export function resetPhone(folder) {
  Object.assign(phone, {
    folder,
    permission: 'granted',
    answerToRequest: 'granted',
    camera: null,
    cameraStarts: 0,
    awake: false,
    diskFull: false,
    /** Awaited before each statement, to delay or fail it. */
    beforeSql: async () => {},
    connection: null,
    shared: [],
  });
}
