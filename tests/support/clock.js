const readRealClock = Date.now;

afterEach(() => {
  Date.now = readRealClock;
});

/** Stops Date.now at `seconds` after its present time, until the test ends. */
export function advanceClock(seconds) {
  const time = Date.now() + seconds * 1000;
  Date.now = () => time;
}
