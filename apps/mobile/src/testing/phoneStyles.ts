// Jest loads this in place of global.css, so that screens get the styles that a phone would.
import {
  getWarnings,
  registerCSS,
  setupAllComponents,
} from "react-native-css-interop/test";

setupAllComponents();
const log = jest.spyOn(console, "log");

beforeEach(() => registerCSS(process.env.PHONE_CSS, { inlineRem: 16 }));

afterEach(() => {
  const classesThatPhonesIgnore = [...getWarnings().keys()];
  const remounts = log.mock.calls.filter(([text]) => /CssInterop/.test(text));
  expect(classesThatPhonesIgnore).toEqual([]);
  expect(remounts).toEqual([]);
});
