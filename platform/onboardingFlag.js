import AsyncStorage from "@react-native-async-storage/async-storage";

const FLAG_KEY = "onboardingDone";

export const onboardingFlag = {
  read: async () => (await AsyncStorage.getItem(FLAG_KEY)) === "true",
  write: (isDone) =>
    isDone ? AsyncStorage.setItem(FLAG_KEY, "true") : AsyncStorage.removeItem(FLAG_KEY),
};
