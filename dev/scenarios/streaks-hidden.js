import { scenario as typical } from "./typical";

/** The typical history, with "Show streaks" turned off. */
export const scenario = { history: typical.history, settings: { showStreaks: false } };
