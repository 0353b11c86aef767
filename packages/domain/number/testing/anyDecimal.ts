import Big from "big.js";
import fc from "fast-check";

/** Small and large, with up to all the digits that can be stored. */
export const anyDecimal = fc
  .stringMatching(/^-?\d{1,18}(\.\d{1,10})?$/, { size: "medium" })
  .map((text) => new Big(text).toFixed());
