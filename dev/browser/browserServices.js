import { createDeviceServices } from "../../platform/deviceServices";
import { createScenarioServices } from "./scenarioServices";

// dev/standIns/NAME.js exports createStandIn(query), whose result replaces services.NAME.
const STAND_IN_MODULES = loadModulesByName(require.context("../standIns", false, /\.js$/));

// dev/scenarios/NAME.js exports the scenario that `?scenario=NAME` loads.
const SCENARIO_MODULES = loadModulesByName(require.context("../scenarios", false, /\.js$/));

/** Returns the device services with stand-ins applied. query holds the URL's search parameters. */
export function createBrowserServices(query) {
  const services = createDeviceServices();

  for (const [serviceName, { createStandIn }] of STAND_IN_MODULES) {
    services[serviceName] = createStandIn(query);
  }

  if (query.scenario === undefined) {
    return services;
  }

  return { ...services, ...createScenarioServices(getScenario(query.scenario), services.clock) };
}

function getScenario(name) {
  if (!SCENARIO_MODULES.has(name)) {
    const knownNames = [...SCENARIO_MODULES.keys()].join(", ");
    throw new RangeError(`scenario "${name}" is not one of: ${knownNames}`);
  }

  return SCENARIO_MODULES.get(name).scenario;
}

function loadModulesByName(context) {
  const paths = context.keys();

  return new Map(paths.map((path) => [path.replace(/^\.\/|\.js$/g, ""), context(path)]));
}
