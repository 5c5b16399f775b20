/* global jest */
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-notify-kit", () => require("react-native-notify-kit/jest-mock"));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

// Under Jest these two native modules return undefined.
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  let lock = null;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock",
    /** As on an iPhone: "locked" hides the items saved with no option, and "since restart" hides them all. */
    lockPhone: (state) => (lock = state),
    async getItemAsync(key) {
      const item = keychain.get(key);
      if (item && lock && !(lock === "locked" && item.keychainAccessible))
        throw new Error("The phone is locked.");
      return item?.value ?? null;
    },
    setItemAsync: async (key, value, options) => void keychain.set(key, { value, ...options }),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
