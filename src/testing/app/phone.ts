/** What the native modules see and do in a test. `setup.ts` connects them to it. */
export const phone = {};

export function resetPhone(folder) {
  Object.assign(phone, {
    folder,
    permission: 'granted',
    answerToRequest: 'granted',
    canAskAgain: false,
    cameraSilent: false,
    camera: null,
    cameraStarts: 0,
    awake: false,
    diskFull: false,
    /** Android writes what fits, and says nothing. */
    writesShort: false,
    undeletable: false,
    /** Null if the Counter backs out of the picker. */
    pickedFolder: null,
    /** The text input with the native focus, 'button', or null. */
    focus: null,
    focusRequests: 0,
    /** How many requests for the focus will fail without a word. */
    focusFailures: 0,
    /** While a key is on its way to JavaScript, a field ignores new text. */
    keyInFlight: false,
    strayKeys: [],
    /** Awaited before each statement, to delay or fail it. */
    beforeSql: async () => {},
    shared: [],
  });
}
