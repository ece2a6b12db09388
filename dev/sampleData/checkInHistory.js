import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";
import { BUILT_IN_TAGS } from "../../constants/builtInTags";
import { CHALLENGING, GOOD } from "../../constants/outcomes";
import { addDays, getWeekday } from "../../utils/localDates";
import { SAMPLE_NOTES } from "./sampleNotes";

const OUTCOMES_BY_SYMBOL = { G: GOOD, C: CHALLENGING, "-": null };

const USUAL_TAG_RATE = 0.3;
const OTHER_TAG_RATE = 0.05;

const DEFAULT_OPTIONS = {
  /** Number of dates before today that the history spans. */
  dayCount: 0,
  goodRate: 0.72,
  /** Replaces goodRate for the weekdays that it has as keys; 0 is Sunday. */
  goodRatesByWeekday: {},
  loggedRate: 1,
  noteRate: 0.2,
  /** Fixed notes, keyed by the number of days before today. */
  notesByDaysAgo: {},
  /** Fixed outcomes of the last dates, ending with today: G good, C challenging, - unlogged. */
  recentPattern: "-",
  seed: 1,
  /** Share of the check-ins for which tags are drawn. */
  taggedRate: 0.5,
};

/** Returns check-ins up to today, sorted by date. Equal arguments give an equal history. */
export function generateCheckIns(today, historyOptions) {
  const options = { ...DEFAULT_OPTIONS, ...historyOptions };
  const getRandom = createSeededRandom(options.seed);
  // Tags have their own sequence, so that taggedRate does not change the outcomes.
  const getTagRandom = createSeededRandom(options.seed + 1);
  const checkIns = [];

  for (let daysAgo = options.dayCount; daysAgo >= 0; daysAgo -= 1) {
    const date = addDays(today, -daysAgo);
    const symbol = options.recentPattern.at(-1 - daysAgo);
    const outcome = symbol ? OUTCOMES_BY_SYMBOL[symbol] : sampleOutcome(getRandom, date, options);

    if (outcome) {
      const tagIds = sampleTagIds(getTagRandom, outcome, options);
      const note = options.notesByDaysAgo[daysAgo] ?? sampleNote(getRandom, outcome, options);
      const timestamp = `${date}T18:00:00.000Z`;
      checkIns.push({ createdAt: timestamp, date, note, outcome, tagIds, updatedAt: timestamp });
    }
  }

  return checkIns;
}

/** Returns a deterministic replacement for Math.random. */
export function createSeededRandom(seed) {
  const generator = mersenne(seed);

  return () => uniformFloat64(generator);
}

function sampleOutcome(getRandom, date, { goodRate, goodRatesByWeekday, loggedRate }) {
  if (getRandom() >= loggedRate) {
    return null;
  }

  return getRandom() < (goodRatesByWeekday[getWeekday(date)] ?? goodRate) ? GOOD : CHALLENGING;
}

function sampleTagIds(getRandom, outcome, { taggedRate }) {
  if (getRandom() >= taggedRate) {
    return [];
  }

  return BUILT_IN_TAGS.filter(
    ({ usualOutcome }) => getRandom() < (usualOutcome === outcome ? USUAL_TAG_RATE : OTHER_TAG_RATE)
  ).map(({ id }) => id);
}

function sampleNote(getRandom, outcome, { noteRate }) {
  const notes = SAMPLE_NOTES[outcome];

  return getRandom() < noteRate ? notes[Math.floor(getRandom() * notes.length)] : null;
}
