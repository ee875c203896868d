const { configure } = require("@testing-library/react-native");
const { Dimensions } = require("react-native");

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

configure({ asyncUtilTimeout: 15_000 });

let warnings;

beforeEach(() => {
  // Screen tests run the whole app, whose queries and timers update state on
  // their own, as on a phone. The tests wait for the result with `findBy`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  Dimensions.set({ window: PHONE, screen: PHONE });

  warnings = [];
  console.warn = console.error = (...parts) => warnings.push(parts.join(" "));
});

afterEach(() => {
  expect(warnings).toEqual([]);
});
