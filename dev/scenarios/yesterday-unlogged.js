import { scenario as typical } from "./typical";

/** The typical history, with neither yesterday nor today logged. */
export const scenario = {
  history: { ...typical.history, recentPattern: `${typical.history.recentPattern.slice(0, -2)}--` },
};
