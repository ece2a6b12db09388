import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";
import { CHALLENGING, GOOD } from "../../constants/outcomes";
import { addDays } from "../../utils/localDates";
import { SAMPLE_NOTES } from "./sampleNotes";

const OUTCOMES_BY_SYMBOL = { G: GOOD, C: CHALLENGING, "-": null };

const DEFAULT_OPTIONS = {
  /** Number of dates before today that the history spans. */
  dayCount: 0,
  goodRate: 0.72,
  loggedRate: 1,
  noteRate: 0.2,
  /** Fixed notes, keyed by the number of days before today. */
  notesByDaysAgo: {},
  /** Fixed outcomes of the last dates, ending with today: G good, C challenging, - unlogged. */
  recentPattern: "-",
  seed: 1,
};

/** Returns check-ins up to today, sorted by date. Equal arguments give an equal history. */
export function generateCheckIns(today, historyOptions) {
  const options = { ...DEFAULT_OPTIONS, ...historyOptions };
  const getRandom = createSeededRandom(options.seed);
  const checkIns = [];

  for (let daysAgo = options.dayCount; daysAgo >= 0; daysAgo -= 1) {
    const symbol = options.recentPattern.at(-1 - daysAgo);
    const outcome = symbol ? OUTCOMES_BY_SYMBOL[symbol] : sampleOutcome(getRandom, options);

    if (outcome) {
      const date = addDays(today, -daysAgo);
      const note = options.notesByDaysAgo[daysAgo] ?? sampleNote(getRandom, outcome, options);
      const timestamp = `${date}T18:00:00.000Z`;
      checkIns.push({ createdAt: timestamp, date, note, outcome, updatedAt: timestamp });
    }
  }

  return checkIns;
}

/** Returns a deterministic replacement for Math.random. */
export function createSeededRandom(seed) {
  const generator = mersenne(seed);

  return () => uniformFloat64(generator);
}

function sampleOutcome(getRandom, { goodRate, loggedRate }) {
  if (getRandom() >= loggedRate) {
    return null;
  }

  return getRandom() < goodRate ? GOOD : CHALLENGING;
}

function sampleNote(getRandom, outcome, { noteRate }) {
  const notes = SAMPLE_NOTES[outcome];

  return getRandom() < noteRate ? notes[Math.floor(getRandom() * notes.length)] : null;
}
