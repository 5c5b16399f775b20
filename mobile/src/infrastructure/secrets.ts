import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { KeyValueStore } from "@/application/ports";

export const secrets: KeyValueStore = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
