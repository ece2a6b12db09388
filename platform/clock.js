const LOCAL_TIME_OPTIONS = {
  day: "2-digit",
  hour: "2-digit",
  hourCycle: "h23",
  minute: "2-digit",
  month: "2-digit",
  year: "numeric",
};

/** Creates the clock. By default it reads the device's time and time zone. */
export function createClock({ getNow = () => new Date(), getTimeZone = () => undefined } = {}) {
  /** Returns { date: "YYYY-MM-DD", time: "HH:mm" } for instant in the current time zone. */
  function getLocalTime(instant = getNow()) {
    return createLocalTimeConverter()(instant);
  }

  /** Returns a faster getLocalTime for many instants, which is fixed to the current time zone. */
  function createLocalTimeConverter() {
    // On Hermes, Date keeps the time zone of app launch. A new DateTimeFormat asks the system.
    const format = new Intl.DateTimeFormat("en-US", {
      ...LOCAL_TIME_OPTIONS,
      timeZone: getTimeZone(),
    });

    return (instant) => {
      const { day, hour, minute, month, year } = Object.fromEntries(
        format.formatToParts(instant).map(({ type, value }) => [type, value])
      );

      return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
    };
  }

  /** The inverse of getLocalTime. */
  function getInstant(localTime) {
    const wallClockMs = toWallClockMs(localTime);
    // The first offset is read up to 14 hours away, which can be across a change of DST.
    const estimateMs = wallClockMs - getUtcOffsetMs(wallClockMs);

    return new Date(wallClockMs - getUtcOffsetMs(estimateMs));
  }

  function getUtcOffsetMs(epochMs) {
    return toWallClockMs(getLocalTime(new Date(epochMs))) - epochMs;
  }

  return {
    createLocalTimeConverter,
    getInstant,
    getLocalTime,
    getNow,
    getTimestamp: () => getNow().toISOString(),
    getToday: () => getLocalTime().date,
  };
}

function toWallClockMs({ date, time }) {
  return Date.parse(`${date}T${time}:00Z`);
}
