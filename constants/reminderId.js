/** The id of the phone's only reminder. It is constant, so it is known without the database. */
export const REMINDER_ID = "daily-reminder";
