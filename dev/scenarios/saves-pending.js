/** An empty history, in a database whose writes never settle. */
export const scenario = {
  prepareDatabase: (connection) => {
    connection.runAsync = () => new Promise(() => {});
  },
};
