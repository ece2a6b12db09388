/** Every attempt to open the database fails. */
export const scenario = {
  services: { openConnection: () => Promise.reject(new Error("unable to open database file")) },
};
