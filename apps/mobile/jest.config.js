const untranspiled = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "lucide-react-native",
  "@gorhom",
  "@shopify/flash-list",
  "uuid",
];

module.exports = {
  globalSetup: "<rootDir>/src/testing/compileStyles.js",
  testTimeout: 180_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ["<rootDir>/src/**/*.native.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/nativeSetup.ts"],
    moduleNameMapper: {
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      "\\.css$": "<rootDir>/src/testing/phoneStyles.ts",
    },
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join("|")})/)`],
  })),
};
