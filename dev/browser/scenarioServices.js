import { openDatabaseAsync } from "expo-sqlite";
import { seedDatabase } from "../sampleData/seedDatabase";

/**
 * Returns the services that run scenario in memory, leaving the browser's stored data alone.
 * The entries of scenario.services replace the services of the same name.
 */
export function createScenarioServices(scenario, clock) {
  async function openConnection() {
    const connection = await openDatabaseAsync(":memory:");
    await seedDatabase(connection, scenario, clock.getToday());

    return connection;
  }

  return { onboardingFlag: createMemoryFlag(), openConnection, ...scenario.services };
}

function createMemoryFlag() {
  let isSet = true;

  return {
    read: async () => isSet,
    write: async (value) => {
      isSet = value;
    },
  };
}
